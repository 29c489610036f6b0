import { countSamples, type StereoAudio } from './audio';

const COMB_DELAYS_SECONDS = [0.0297, 0.0337, 0.0371, 0.0411, 0.0437, 0.0479];
/** Added to the right channel's delays, to decorrelate the channels. */
const STEREO_SPREAD_SECONDS = 0.0007;
const FEEDBACK = 0.8;
const DAMPING = 0.45;
const WET_GAIN = 0.055;

/** Adds a small room in place, with parallel low-pass feedback comb filters. */
export function applyReverb(audio: StereoAudio): void {
  audio.forEach((channel, channelIndex) => {
    const input = channel.slice();
    for (const delaySeconds of COMB_DELAYS_SECONDS) {
      addCombFilter(channel, input, delaySeconds + channelIndex * STEREO_SPREAD_SECONDS);
    }
  });
}

function addCombFilter(output: Float32Array, input: Float32Array, delaySeconds: number): void {
  const delayLine = new Float32Array(countSamples(delaySeconds));
  let delayIndex = 0;
  let filtered = 0;
  for (let index = 0; index < input.length; index++) {
    filtered = delayLine[delayIndex]! * (1 - DAMPING) + filtered * DAMPING;
    delayLine[delayIndex] = input[index]! + filtered * FEEDBACK;
    output[index]! += filtered * WET_GAIN;
    if (++delayIndex === delayLine.length) delayIndex = 0;
  }
}
