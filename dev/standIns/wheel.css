.wheel {
    flex: auto;
    box-sizing: border-box;
    height: 220px;
    padding-block: 88px;
    overflow-y: auto;
    scroll-snap-type: y mandatory;
    scrollbar-width: none;
    outline: none;
    background: linear-gradient(
        transparent 88px,
        var(--tint) 88px 132px,
        transparent 132px
    );
    color: var(--muted);
    font: 16px/44px Poppins-Regular;
    text-align: center;
    cursor: pointer;
}

.wheel > div {
    scroll-snap-align: center;
}

.wheel > [aria-selected="true"] {
    color: var(--link);
    font-family: Poppins-SemiBold;
}
