import fc from 'fast-check';
import { decodeWaveform, encodeWaveform, levelOf } from './waveform';

test('any metering gives 64 base-36 digits', () => {
  const metering = fc.array(fc.double({ min: -160, max: 6, noNaN: true }), {
    maxLength: 3100,
    size: 'max',
  });
  fc.assert(
    fc.property(metering, decibels => {
      expect(encodeWaveform(decibels.map(levelOf))).toMatch(/^[0-9a-z]{64}$/);
    }),
    { examples: [[[]], [[-160]]] },
  );
});

test('a waveform keeps its shape at any width', () => {
  expect(decodeWaveform('00zz', 2)).toEqual([0, 1]);
  expect(decodeWaveform('0z', 4)).toEqual([0, 0, 1, 1]);
});

test.each(['', '<🎙>'])('the waveform %j is drawn flat', waveform => {
  expect(decodeWaveform(waveform, 3)).toEqual([0, 0, 0]);
});
