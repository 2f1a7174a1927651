<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- The address can hold the position, and a phone sends no referrer. -->
    <meta name="referrer" content="no-referrer" />
    <title>Dockluck</title>
    <link rel="icon" href="data:," />
    <link rel="preload" as="font" crossorigin href="/Poppins-Regular.ttf" />
    <link rel="preload" as="font" crossorigin href="/Poppins-Medium.ttf" />
    <link rel="preload" as="font" crossorigin href="/Poppins-SemiBold.ttf" />
    <link rel="preload" as="font" crossorigin href="/Poppins-Bold.ttf" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./frame.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <div id="app"></div>
    <!--settings-->
  </body>
</html>
