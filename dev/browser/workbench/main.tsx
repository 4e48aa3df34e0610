import { createRoot } from 'react-dom/client';
import { DevPanel } from './DevPanel';
import './workbench.css';

// A phone-sized window is the phone. In a wider one, a frame gives the app a window of that size.
const isWide = window.innerWidth >= 760;

if (isWide) {
  document.body.className = 'wide';
  const src = `app.html${window.location.search}${window.location.hash}`;
  document.getElementById('app')?.append(
    Object.assign(document.createElement('iframe'), {
      src,
      title: 'Porchlight',
    }),
  );
} else {
  await import('../main');
}

createRoot(document.body.appendChild(document.createElement('aside'))).render(
  <DevPanel open={isWide} />,
);
