<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baufolio</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <p id="startup-message" class="device-ui"></p>
    <aside id="device-controls" class="device-ui" aria-label="Device controls"></aside>
  </body>
</html>
