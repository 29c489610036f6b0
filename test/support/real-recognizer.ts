export { loadRealRecognizer } from '../../ai/real-recognizer';
