<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Headland Bridge</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/main.css" />
    <script src="/main.js"></script>
  </head>
  <body></body>
</html>
