<!doctype html>
<title>Returning to Paidwick</title>
<script>
  new BroadcastChannel('session-return').postMessage(location.href);
</script>
