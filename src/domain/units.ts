import type { Language } from '../i18n/i18n';
import { formatDecimal, NO_BREAK_SPACE } from './decimal';

const ML_PER_LITRE = 1000;

export function formatMillilitres(volumeMl: number, language: Language): string {
  return `${formatDecimal(volumeMl, language)}${NO_BREAK_SPACE}ml`;
}

/** One decimal below 100 L, none from there on. */
export function formatLitres(volumeMl: number, language: Language): string {
  const litres = volumeMl / ML_PER_LITRE;
  const maxDecimals = Math.abs(litres) < 100 ? 1 : 0;
  return `${formatDecimal(litres, language, { maxDecimals })}${NO_BREAK_SPACE}L`;
}

/** Millilitres below one litre, litres from there on. */
export function formatVolume(volumeMl: number, language: Language): string {
  const format = Math.abs(volumeMl) < ML_PER_LITRE ? formatMillilitres : formatLitres;
  return format(volumeMl, language);
}

export function formatAbv(abv: number, language: Language): string {
  return `${formatDecimal(abv, language, { minDecimals: 1, maxDecimals: 2 })}%`;
}

export function formatDistance(distanceMetres: number, language: Language): string {
  const roundedMetres = Math.round(distanceMetres / 10) * 10;
  if (roundedMetres < 1000) return `${roundedMetres}${NO_BREAK_SPACE}m`;
  const maxDecimals = distanceMetres < 10_000 ? 1 : 0;
  return `${formatDecimal(distanceMetres / 1000, language, { maxDecimals })}${NO_BREAK_SPACE}km`;
}
