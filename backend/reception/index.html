<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Check in</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/reception/reception.css" />
    <script type="module" src="/reception/reception.js"></script>
  </head>
  <body>
    <main>
      <p id="gym"></p>
      <h1>Scan to check in</h1>
      <img id="qr" alt="QR code for check-in" hidden />
      <p id="code"></p>
      <p id="status" role="status">Loading the code…</p>
    </main>
  </body>
</html>
