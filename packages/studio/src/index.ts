export { RECIPES } from './recipes';
export type { Recipe } from './score';
export { recipeHash, renderRecipe } from './score/render';
export * from './importer';
