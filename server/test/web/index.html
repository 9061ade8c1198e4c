<!doctype html>
<html>
  <head>
    <!--head-->
  </head>
  <body></body>
</html>
