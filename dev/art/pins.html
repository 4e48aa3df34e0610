<!doctype html>
<title>Pins</title>
<style>
  @font-face {
    font-family: Manrope-ExtraBold;
    src: url('../../mobile/assets/fonts/Manrope-ExtraBold.ttf');
  }
</style>
<body>
  <script type="module" src="./pinsPage.tsx"></script>
</body>
