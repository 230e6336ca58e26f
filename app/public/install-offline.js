// Installs the service worker, which downloads the rest of the app. It waits for the first screen and then
// for a lull in the network, so that it takes no bandwidth from a first visit.
// Over plain HTTP a browser offers no service worker, and the app works without one.
if ('serviceWorker' in navigator) {
  const LULL_MS = 2000;
  let timer;
  const downloads = new PerformanceObserver(awaitLull);

  function awaitLull() {
    clearTimeout(timer);
    timer = setTimeout(install, LULL_MS);
  }

  function install() {
    if (!document.getElementById('root')?.hasChildNodes()) return awaitLull();
    downloads.disconnect();
    navigator.serviceWorker
      .register('/service-worker.js')
      .catch((error) => console.warn('The app will not open offline.', error));
  }

  downloads.observe({ type: 'resource' });
  awaitLull();
}
