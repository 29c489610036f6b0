import { countSamples, splitBlocks, type StereoAudio } from './audio';

const COMB_DELAYS_SECONDS = [0.0297, 0.0337, 0.0371, 0.0411, 0.0437, 0.0479];
/** Added to the right channel's delays, to decorrelate the channels. */
const STEREO_SPREAD_SECONDS = 0.0007;
const FEEDBACK = 0.8;
const DAMPING = 0.45;
const WET_GAIN = 0.055;
const BLOCK_LENGTH = countSamples(1);

/** Its state carries over from one block to the next. */
interface CombFilter {
  delayLine: Float32Array;
  delayIndex: number;
  filtered: number;
}

/** Adds a small room in place, with parallel low-pass feedback comb filters. */
export function applyReverb(audio: StereoAudio): void {
  const dryBlock = new Float32Array(BLOCK_LENGTH);
  audio.forEach((channel, channelIndex) => {
    const combFilters = COMB_DELAYS_SECONDS.map((delaySeconds) =>
      createCombFilter(delaySeconds + channelIndex * STEREO_SPREAD_SECONDS),
    );
    for (const block of splitBlocks(channel, BLOCK_LENGTH)) {
      dryBlock.set(block);
      for (const combFilter of combFilters) addEcho(combFilter, dryBlock, block);
    }
  });
}

function createCombFilter(delaySeconds: number): CombFilter {
  return { delayLine: new Float32Array(countSamples(delaySeconds)), delayIndex: 0, filtered: 0 };
}

function addEcho(combFilter: CombFilter, input: Float32Array, output: Float32Array): void {
  const { delayLine } = combFilter;
  let { delayIndex, filtered } = combFilter;
  for (let index = 0; index < output.length; index++) {
    filtered = delayLine[delayIndex]! * (1 - DAMPING) + filtered * DAMPING;
    delayLine[delayIndex] = input[index]! + filtered * FEEDBACK;
    output[index]! += filtered * WET_GAIN;
    if (++delayIndex === delayLine.length) delayIndex = 0;
  }
  Object.assign(combFilter, { delayIndex, filtered });
}
