<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/logo.svg" />
    <title>Review and sign</title>
  </head>
  <body>
    <noscript>Turn on JavaScript to sign this document.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/signing/main.tsx"></script>
  </body>
</html>
