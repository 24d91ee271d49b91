import { DEFAULT_MODEL_DIRECTORY, downloadModel } from '../src/vision/model-download';

const modelDirectory = process.env.MODEL_DIRECTORY || DEFAULT_MODEL_DIRECTORY;
await downloadModel(modelDirectory);
console.log(`The photo model is in ${modelDirectory}`);
