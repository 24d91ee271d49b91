import { parseDecimal, type DoseUnit, type TreatmentItem } from '@plotside/contract';
import Big from 'big.js';

export type Dosage = Pick<TreatmentItem, 'dose' | 'unit'> &
  Partial<Pick<TreatmentItem, 'waterVolumeLPerHa'>>;

export interface Quantity {
  /** A positive decimal, with a point and without an exponent. */
  value: string;
  unit: 'L' | 'mL' | 'kg' | 'g';
  isExact: boolean;
}

export interface Mixture {
  product: Quantity;
  water: Quantity;
}

/** A field is `null` when a value that it depends on was not given. */
export interface Amounts {
  totalProduct: Quantity | null;
  totalWater: Quantity | null;
  /** Also `null` when the area needs less than one tank, since a full one would overdose it. */
  fullTank: Mixture | null;
  fullTankCount: number | null;
  /** What remains after the full tanks. */
  partialTank: Mixture | null;
}

const productUnits = {
  'L/ha': { large: 'L', small: 'mL' },
  'kg/ha': { large: 'kg', small: 'g' },
  'mL/L': { large: 'L', small: 'mL' },
  'g/L': { large: 'kg', small: 'g' },
} as const;

/** Divides to 40 decimal places; the smallest amount that valid inputs give is about 1e-20 mL. */
const Decimal = Big();
Decimal.DP = 40;

const SMALL_UNITS_PER_LARGE = 1000;
/** A result with more significant digits than this is shown as an approximation. */
const EXACT_DIGITS = 6;
/** Rounding to significant digits never yields 0, and errs by at most 0.5%. */
const APPROXIMATE_DIGITS = 3;

export function isPerHectare(unit: DoseUnit): boolean {
  return unit.endsWith('/ha');
}

/** Whether the decimal mark could be read as a thousands separator, as in "1.125". */
function isAmbiguous(value: Big): boolean {
  return parseDecimal(value.toFixed()).status === 'ambiguous';
}

/** `dividend / divisor`. Exactness is verified by multiplication, which never rounds. */
function createQuantity(dividend: Big, divisor: number, unit: Quantity['unit']): Quantity {
  const quotient = dividend.div(divisor);
  const isExact = quotient.prec(EXACT_DIGITS).times(divisor).eq(dividend) && !isAmbiguous(quotient);
  return {
    value: quotient.prec(isExact ? EXACT_DIGITS : APPROXIMATE_DIGITS).toFixed(),
    unit,
    isExact,
  };
}

/**
 * `dividend / divisor` mL or g, in L or kg from `largeUnitMinimum` up. 1.125 L stays 1125 mL, and
 * 0.375 kg stays 375 g.
 */
function createProductQuantity(
  dividend: Big,
  divisor: number,
  doseUnit: DoseUnit,
  largeUnitMinimum = 1,
): Quantity {
  const { large, small } = productUnits[doseUnit];
  const quantity = createQuantity(dividend, divisor, small);
  const largeValue = Decimal(quantity.value).div(SMALL_UNITS_PER_LARGE);
  const isLongFraction = largeValue.lt(1) && !largeValue.round(1).eq(largeValue);
  return largeValue.gte(largeUnitMinimum) && !isLongFraction && !isAmbiguous(largeValue)
    ? { ...quantity, value: largeValue.toFixed(), unit: large }
    : quantity;
}

function calculateTotalProduct(
  { dose, unit, waterVolumeLPerHa }: Dosage,
  areaHa: number,
): Quantity | null {
  if (isPerHectare(unit)) {
    // An advisor who writes 0.1 L/ha gets 0.3 L for 3 ha, in the same unit.
    const largeUnitMinimum = Math.min(1, Math.max(dose, 0.1));
    return createProductQuantity(
      Decimal(dose).times(areaHa).times(SMALL_UNITS_PER_LARGE),
      1,
      unit,
      largeUnitMinimum,
    );
  }
  return waterVolumeLPerHa
    ? createProductQuantity(Decimal(dose).times(waterVolumeLPerHa).times(areaHa), 1, unit)
    : null;
}

function calculateMixture({ dose, unit, waterVolumeLPerHa }: Dosage, waterL: Big): Mixture | null {
  const water = createQuantity(waterL, 1, 'L');
  const dividend = waterL.times(dose);
  if (!isPerHectare(unit)) return { water, product: createProductQuantity(dividend, 1, unit) };
  return waterVolumeLPerHa
    ? {
        water,
        product: createProductQuantity(
          dividend.times(SMALL_UNITS_PER_LARGE),
          waterVolumeLPerHa,
          unit,
        ),
      }
    : null;
}

/** Converts between per-hectare and per-litre amounts only through the advisor's water volume. */
export function calculateAmounts(
  dosage: Dosage,
  areaHa: number | null,
  tankSizeL: number | null,
): Amounts {
  const waterL =
    areaHa && dosage.waterVolumeLPerHa ? Decimal(dosage.waterVolumeLPerHa).times(areaHa) : null;
  const remainderL = waterL && tankSizeL ? waterL.mod(tankSizeL) : null;
  const fullTankCount =
    waterL && tankSizeL ? waterL.div(tankSizeL).round(0, Big.roundDown).toNumber() : null;
  return {
    totalProduct: areaHa ? calculateTotalProduct(dosage, areaHa) : null,
    totalWater: waterL && createQuantity(waterL, 1, 'L'),
    fullTank:
      tankSizeL && fullTankCount !== 0 ? calculateMixture(dosage, Decimal(tankSizeL)) : null,
    fullTankCount,
    partialTank: remainderL?.gt(0) ? calculateMixture(dosage, remainderL) : null,
  };
}
