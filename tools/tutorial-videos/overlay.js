// Runs in the page. Puts a caption above the app, and a dot under every finger.
{
  const style = document.createElement('style');
  style.textContent = `
    #root { height: calc(100% - 76px) }
    #caption {
      display: grid; place-items: center; height: 76px; padding: 0 16px;
      font: 700 22px/1.25 Roboto, sans-serif; text-align: center; text-wrap: balance;
      color: #13161c; background: #fff7e8;
    }
    .finger {
      position: fixed; z-index: 9999; width: 40px; height: 40px; margin: -23px;
      border: 3px solid #fff; border-radius: 50%; pointer-events: none;
      background: #fff9; box-shadow: 0 0 0 2px #000a;
    }`;
  const caption = document.createElement('div');
  caption.id = 'caption';
  document.body.prepend(style, caption);

  function showFingers({ touches }) {
    for (const dot of document.querySelectorAll('.finger')) dot.remove();
    for (const { clientX, clientY } of touches) {
      const dot = document.createElement('div');
      dot.className = 'finger';
      dot.style.left = `${clientX}px`;
      dot.style.top = `${clientY}px`;
      document.body.append(dot);
    }
  }
  for (const type of ['touchstart', 'touchmove', 'touchend']) {
    window.addEventListener(type, showFingers, true);
  }
}
