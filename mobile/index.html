<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#ffffff" />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <!--head-->
    <link rel="stylesheet" href="./web/page.css" />
    <script type="module" src="./web/main.tsx"></script>
  </head>
  <body>
    <div id="root">
      <div class="placeholder" aria-hidden="true">
        <div></div>
        <div></div>
        <div></div>
        <div></div>
      </div>
    </div>
    <noscript
      >Activez JavaScript pour ouvrir l’application du village.</noscript
    >
  </body>
</html>
