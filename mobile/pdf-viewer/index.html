<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:" />
    <title>PDF</title>
    <style>
      body {
        margin: 0;
        background: #e5e7eb;
      }
      .sheet {
        position: relative;
        margin: 8px 0;
        background: #fff;
      }
      .sheet canvas {
        position: absolute;
        width: 100%;
        height: 100%;
      }
      .sheet .link {
        position: absolute;
        z-index: 1;
      }
    </style>
  </head>
  <body>
    <!-- inlined assets -->
  </body>
</html>
