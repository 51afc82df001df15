<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Duru</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #e5e7eb;
      }
      iframe {
        width: 390px;
        height: min(844px, 94vh);
        border: 8px solid #111827;
        border-radius: 36px;
      }
    </style>
  </head>
  <body>
    <iframe title="Duru at a phone's size" src="./" allow="geolocation; clipboard-write"></iframe>
  </body>
</html>
