<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Luffline</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./page.css">
    <script type="module" src="./main.tsx"></script>
</head>
<body>
    <div id="root"></div>
    <dialog aria-label="Android">
        <form method="dialog">
            <textarea aria-label="What Android was given" readonly></textarea>
            <button>Close</button>
        </form>
    </dialog>
</body>
</html>
