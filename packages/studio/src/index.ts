export { drawCover } from './covers';
export { RECIPES } from './recipes';
export type { Recipe } from './score';
export { recipeHash, renderRecipe } from './score/render';
export { encodeWav } from './synth/wav';
export * from './importer';
