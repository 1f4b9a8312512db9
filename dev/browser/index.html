<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tercet</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
