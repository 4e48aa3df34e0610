import type { MediaPicker } from '../../../mobile/src/device/media';

const types = { photo: 'image/*', video: 'video/*', any: 'image/*,video/*' };

export const browserPicker: MediaPicker = ({ source, accept, limit }) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.accept = types[accept];
    input.multiple = source === 'library' && limit > 1;
    if (source === 'camera') {
      input.setAttribute('capture', 'environment');
    }
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], file => URL.createObjectURL(file)));
    };
    document.body.append(input);
    input.click();
  });
