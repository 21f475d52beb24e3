<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width,initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/styles.css" />
    <title>Meadowlark</title>
  </head>
  <body>
    <main id="root"></main>
    <script>
      const isProduction =
        new URLSearchParams(location.search).get('build') === 'production';
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&lazy=false&dev=${!isProduction}&minify=${isProduction}`;
      document.body.append(script);
    </script>
  </body>
</html>
