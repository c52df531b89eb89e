/* global SignaturePad */
const form = document.getElementById('answer');
const canvas = form.querySelector('canvas');
const field = form.elements.signature;
const pad = new SignaturePad(canvas, { penColor: '#14212a', minWidth: 1.2, maxWidth: 3, throttle: 0 });

// Sizing a canvas wipes it, so the drawing is put back when the phone turns, and after a refusal.
new ResizeObserver(() => {
  const { offsetWidth: width, offsetHeight: height } = canvas;
  canvas.width = width * 2;
  canvas.height = height * 2;
  canvas.getContext('2d').scale(2, 2);
  if (field.value.startsWith('data:image/png')) pad.fromDataURL(field.value, { width, height });
}).observe(canvas);

pad.addEventListener('endStroke', () => (field.value = pad.toDataURL()));

document.getElementById('clear').addEventListener('click', () => {
  pad.clear();
  field.value = '';
});

form.addEventListener('submit', (event) => {
  document.getElementById('empty').hidden = field.value !== '';
  if (!field.value) event.preventDefault();
});
