<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Promyk</title>
    <link rel="icon" href="/vendor/logo.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <script>
      window.pdfViewer = import('/pdf-viewer.js');
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
