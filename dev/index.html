<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Kalfa preview</title>
        <style>
            body {
                display: flex;
                flex-wrap: wrap;
                gap: 32px;
                justify-content: center;
                margin: 0;
                padding: 16px;
                background: #d0d5dd;
                color: #101828;
                font:
                    14px system-ui,
                    sans-serif;
            }
            iframe {
                width: 390px;
                max-width: 100%;
                height: min(844px, 100vh - 32px);
                border: 0;
                border-radius: 24px;
                background: #fff;
            }
            aside {
                display: flex;
                flex-direction: column;
                gap: 8px;
                width: 240px;
            }
            label {
                display: flex;
                justify-content: space-between;
                align-items: center;
            }
            button,
            select {
                padding: 6px;
                font: inherit;
            }
        </style>
    </head>
    <body>
        <iframe title="Kalfa"></iframe>
        <aside>
            <h2>Preview controls</h2>
            <button data-ledger="sample">Load sample data</button>
            <button data-ledger="extreme">Load long names and large amounts</button>
            <button data-ledger="empty">Start with an empty ledger</button>
        </aside>
        <script type="module" src="./controls.js"></script>
    </body>
</html>
