import sharp, { type Sharp } from 'sharp';
import type { LabelledPhoto } from '../dataset';
import type { Random } from '../random';
import { drawHand, drawPhoneScreen, drawRoots, drawSeedlings, drawSoil } from './drawings';
import {
  changeViewpoint,
  coverLens,
  cropSquare,
  degradeCapture,
  dryFoliage,
  paintSurface,
  pasteCutout,
  renderSvg,
} from './transforms';

type PhotoFilter = (photo: LabelledPhoto) => boolean;

/** Derives training images from photos. Each image keeps its subject photo's `isCrop`. */
export interface Recipe {
  name: string;
  /** Images per matching photo; a fraction takes a sample. */
  rate: number;
  isSubject: PhotoFilter;
  isBackground?: PhotoFilter;
  /** Whether the image still shows the subject's `condition`. */
  keepsCondition?: boolean;
  renderImage(subjectPath: string, random: Random, backgroundPath: string): Sharp | Promise<Sharp>;
}

function matchCategories(...categories: string[]): PhotoFilter {
  return (photo) => categories.includes(photo.category);
}

const isBackground = matchCategories('surface', 'wall', 'indoor', 'person', 'outdoor', 'document');

async function drawOverPhoto(photoPath: string, fragment: string, random: Random) {
  return sharp(await cropSquare(photoPath, random.nextFloat(0.4, 1), random))
    .composite([{ input: renderSvg(fragment) }])
    .toBuffer();
}

/** A sample shown on a hand or laid on whatever is near. */
async function presentSample(subjectPath: string, random: Random, backgroundPath: string) {
  const hand = random.nextFloat() < 0.5 ? drawHand(random) : '';
  return pasteCutout(subjectPath, await drawOverPhoto(backgroundPath, hand, random), random);
}

export const recipes: readonly Recipe[] = [
  {
    name: 'held-pest',
    rate: 0.6,
    isSubject: matchCategories('pest', 'root', 'fruit'),
    isBackground,
    renderImage: presentSample,
  },
  {
    name: 'held-leaf',
    rate: 0.05,
    isSubject: matchCategories('leaf'),
    isBackground,
    renderImage: presentSample,
  },
  // The counterpart of the two above, so that a cutout or a hand is not itself evidence of a crop.
  {
    name: 'held-object',
    rate: 0.5,
    isSubject: matchCategories('object', 'document'),
    isBackground,
    renderImage: presentSample,
  },
  {
    name: 'dried-plant',
    rate: 0.3,
    isSubject: matchCategories('canopy', 'field', 'plant', 'weed'),
    renderImage: dryFoliage,
  },
  { name: 'dried-leaf', rate: 0.03, isSubject: matchCategories('leaf'), renderImage: dryFoliage },
  {
    name: 'seedlings',
    rate: 1,
    isSubject: matchCategories('seedling', 'weed'),
    renderImage: (_, random) =>
      sharp(renderSvg(drawSoil(random) + drawSeedlings(random))).blur(0.6),
  },
  {
    name: 'roots',
    rate: 2,
    isSubject: matchCategories('root'),
    isBackground: matchCategories('surface', 'wall'),
    async renderImage(_, random, backgroundPath) {
      const soil = random.nextFloat() < 0.5 ? drawSoil(random) : '';
      const hand = random.nextFloat() < 0.3 ? drawHand(random) : '';
      return sharp(
        await drawOverPhoto(backgroundPath, soil + hand + drawRoots(random), random),
      ).blur(0.6);
    },
  },
  { name: 'degraded', rate: 0.08, isSubject: () => true, renderImage: degradeCapture },
  {
    name: 'painted',
    rate: 0.15,
    isSubject: matchCategories('wall', 'surface', 'object'),
    renderImage: paintSurface,
  },
  {
    name: 'covered-lens',
    rate: 0.3,
    isSubject: matchCategories('indoor', 'object', 'person'),
    renderImage: coverLens,
  },
  {
    name: 'selfie',
    rate: 1,
    isSubject: matchCategories('person'),
    renderImage: async (subjectPath, random) =>
      sharp(await cropSquare(subjectPath, random.nextFloat(0.4, 0.7), random, 0.3)),
  },
  {
    name: 'phone-screen',
    rate: 0.4,
    isSubject: matchCategories('screenshot'),
    renderImage: (_, random) => sharp(renderSvg(drawPhoneScreen(random))),
  },
  {
    name: 'viewpoint',
    rate: 1,
    isSubject: (photo) => photo.condition !== '',
    keepsCondition: true,
    renderImage: changeViewpoint,
  },
];
