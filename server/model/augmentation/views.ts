import { readFile } from 'node:fs/promises';
import type { LabelledPhoto } from '../dataset';
import { createRandom } from '../random';
import { type Recipe, recipes } from './recipes';
import { encodeJpeg } from './transforms';

/** An image to embed: a labelled photo itself, or an image derived from it. */
export interface View extends LabelledPhoto {
  /** `null` for the photo itself. */
  recipeName: string | null;
  /** Every source that contributed pixels. Leaving out any of them leaves out the view. */
  sources: string[];
  readImage(): Promise<Buffer>;
}

export function createOriginalView(photo: LabelledPhoto): View {
  return {
    ...photo,
    recipeName: null,
    sources: [photo.source],
    readImage: () => readFile(photo.absolutePath),
  };
}

function applyRecipe(recipe: Recipe, photos: readonly LabelledPhoto[]): View[] {
  const backgrounds = recipe.isBackground && photos.filter(recipe.isBackground);
  if (backgrounds?.length === 0) return [];
  const views: View[] = [];
  for (let index = 0; index < recipe.rate; index++) {
    for (const photo of photos.filter(recipe.isSubject)) {
      const seed = `${recipe.name}:${index}:${photo.file}`;
      const selection = createRandom(`selection:${seed}`);
      if (selection.nextFloat() >= recipe.rate - index) continue;
      const background = backgrounds ? selection.pickItem(backgrounds) : photo;
      views.push({
        ...photo,
        condition: recipe.keepsCondition ? photo.condition : '',
        recipeName: recipe.name,
        sources: [photo.source, background.source],
        async readImage() {
          const random = createRandom(seed);
          return encodeJpeg(
            await recipe.renderImage(photo.absolutePath, random, background.absolutePath),
            random,
          );
        },
      });
    }
  }
  return views;
}

/** The photos and their augmentations. Each view is seeded by its recipe and file name. */
export function createTrainingViews(photos: readonly LabelledPhoto[]): View[] {
  return [
    ...photos.map(createOriginalView),
    ...recipes.flatMap((recipe) => applyRecipe(recipe, photos)),
  ];
}
