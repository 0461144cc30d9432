<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Triplicate phone preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-direction: column;
        height: 100vh;
        margin: 0;
        overflow: hidden;
      }
      #switches {
        display: flex;
        gap: 16px;
        padding: 6px 16px;
        background: #26233a;
        color: white;
        font: 12px system-ui;
      }
      #switches label {
        display: flex;
        align-items: center;
        gap: 4px;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
      }
    </style>
  </head>
  <body>
    <div id="switches">
      <label><input type="checkbox" name="offline" /> Airplane mode</label>
      <label><input type="checkbox" name="denied" /> Deny permissions</label>
    </div>
    <div id="root"></div>
    <script src="/mobile/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
