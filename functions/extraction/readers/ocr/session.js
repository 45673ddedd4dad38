import onnx from 'onnxruntime-node';

const LOG_LEVEL_ERROR = 3;

/** Loads a model on one thread: a second costs far more CPU than the time it saves. */
export function createSession(modelPath) {
  return onnx.InferenceSession.create(modelPath, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // Every input has a different shape, so memory plans would never be reused.
    enableMemPattern: false,
    logSeverityLevel: LOG_LEVEL_ERROR,
  });
}
