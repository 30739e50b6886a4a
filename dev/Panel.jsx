import { usePreviewStore } from "./previewStore";

const PERMISSIONS = ["granted", "limited", "denied", "blocked"];
const BOOK_SIZES = [150, 5000, 50_000];
const MAX_SHOWN_LINK_LENGTH = 120;

/** `onErase(bookSize)` reinstalls the app, with a sample book if a size is given. */
const Panel = ({ onErase }) => {
    const { permission, openedLinks } = usePreviewStore();
    return (
        <>
            <h1>Browser preview</h1>
            <p>
                The phone app on real SQLite, kept in this browser. One tab at a
                time can open it.
            </p>
            {BOOK_SIZES.map(size => (
                <button key={size} onClick={() => onErase(size)}>
                    Replace with a sample book of {size.toLocaleString("en")}
                </button>
            ))}
            <button onClick={() => onErase(0)}>Erase everything</button>
            <label>
                Answer to the permission request
                <select
                    value={permission}
                    onChange={event =>
                        usePreviewStore.setState({
                            permission: event.target.value,
                        })
                    }
                >
                    {PERMISSIONS.map(value => (
                        <option key={value}>{value}</option>
                    ))}
                </select>
            </label>
            <h2>Links opened</h2>
            {openedLinks.length === 0 && <p>Nothing so far.</p>}
            <ol>
                {openedLinks.map((url, index) => (
                    <li key={index}>{url.slice(0, MAX_SHOWN_LINK_LENGTH)}</li>
                ))}
            </ol>
        </>
    );
};

export default Panel;
