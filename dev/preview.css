@font-face {
    font-family: Feather;
    src: url("@react-native-vector-icons/feather/fonts/Feather.ttf");
}

/* Each face is declared twice, so that scripts Poppins lacks get a sans-serif font, as on a phone. */
@font-face {
    font-family: Poppins-Regular;
    src: local("Noto Sans Regular"), local("Noto Sans"), local("Arial");
}
@font-face {
    font-family: Poppins-Regular;
    src: url("../assets/fonts/Poppins-Regular.ttf");
}
@font-face {
    font-family: Poppins-Medium;
    src: local("Noto Sans Regular"), local("Noto Sans"), local("Arial");
}
@font-face {
    font-family: Poppins-Medium;
    src: url("../assets/fonts/Poppins-Medium.ttf");
}
@font-face {
    font-family: Poppins-SemiBold;
    src: local("Noto Sans Bold"), local("Arial Bold");
}
@font-face {
    font-family: Poppins-SemiBold;
    src: url("../assets/fonts/Poppins-SemiBold.ttf");
}
@font-face {
    font-family: Poppins-Bold;
    src: local("Noto Sans Bold"), local("Arial Bold");
}
@font-face {
    font-family: Poppins-Bold;
    src: url("../assets/fonts/Poppins-Bold.ttf");
}

:root {
    color-scheme: light dark;
}

body {
    margin: 0;
    background: light-dark(#e8edf2, #07090b);
}

/* react-native-web appends each dialog to the body in a div of its own. */
#phone,
body > div:not(:empty) {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    overflow: hidden;
    /* Makes this the containing block of fixed descendants. */
    transform: translateZ(0);
}

#panel {
    display: none;
}

@media (min-width: 600px) {
    #phone,
    body > div:not(:empty) {
        left: max(8px, 50% - 340px);
        width: 390px;
        height: min(844px, 100% - 32px);
        margin-block: auto;
        border-radius: 28px;
    }

    #phone {
        box-shadow: 0 0 0 6px #263238;
    }

    #panel {
        position: fixed;
        inset: max(16px, 50% - 422px) 8px 16px max(414px, 50% + 82px);
        display: flex;
        flex-direction: column;
        gap: 12px;
        max-width: 260px;
        overflow: auto;
        font:
            13px Poppins-Regular,
            sans-serif;
    }

    #panel :is(h1, h2, p, ol) {
        margin: 0;
        overflow-wrap: anywhere;
    }
    #panel :is(h1, h2) {
        font: 15px Poppins-SemiBold;
    }
    #panel :is(button, select) {
        width: 100%;
        padding: 8px;
        font: inherit;
    }
}

.notice {
    margin: auto;
    font: 14px Poppins-Regular;
}

/* A covered screen keeps its layout on a phone. The navigator's display: none
   would make FlashList measure rows as 0 high, and then render all of them. */
#phone [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}
