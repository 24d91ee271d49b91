<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plotside preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="preview.css" />
    <script type="module" src="preview.mjs"></script>
  </head>
  <body>
    <div class="phone">
      <p>Building the app. The first build takes about a minute.</p>
      <iframe
        title="First phone"
        allow="microphone; camera; geolocation; clipboard-write; autoplay"
      ></iframe>
    </div>
    <div class="phone">
      <p>Building the app. The first build takes about a minute.</p>
      <iframe
        title="Second phone"
        allow="microphone; camera; geolocation; clipboard-write; autoplay"
      ></iframe>
    </div>
    <aside>
      <h1>Plotside preview</h1>
      <p>
        Sign in as the farmer on one phone and as the technician on the other. Click an address or a
        code to copy it.
      </p>
      <h2>Test logins</h2>
      <ul id="logins"></ul>
      <h2>Invites and other codes</h2>
      <ul id="otherCodes"></ul>
      <h2>Recent pushes</h2>
      <ul id="pushes"></ul>
    </aside>
  </body>
</html>
