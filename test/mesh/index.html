<!doctype html>
<title>Room mesh</title>
<link rel="icon" href="data:," />
<script type="module" src="./page.ts"></script>
