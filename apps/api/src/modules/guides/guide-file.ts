// data/disease-guides.csv is read where it is, so an upgrade brings new drafts with nothing to load.
import { readFileSync } from 'node:fs';
import type { StarterSymptom } from '@rare/core/contract/guides';
import {
  OFFERED_MEASUREMENTS,
  type OfferedMeasurement,
} from '@rare/core/rules/measurements/offered';
import { parse } from 'csv-parse/sync';
import { packageFile } from '../../config/paths';
import { listIn } from '../catalogues/rows.service';
import { listedDiseaseId } from '../diseases/diseases.service';
import { STARTER_SYMPTOMS } from './starter-symptoms';

type Row = Record<'id' | 'symptoms' | 'measurements' | 'model_draft_ko' | 'model_draft_en', string>;

export interface Guide {
  symptoms: StarterSymptom[];
  measurements: string[];
  draft?: { textKo: string; textEn: string };
}

function named<Value>(known: Record<string, Value>, key: string): Value {
  const value = known[key];
  if (!value) throw new Error(`data/disease-guides.csv names the unknown "${key}".`);
  return value;
}

function guideIn(row: Row): Guide {
  const { model_draft_ko: textKo, model_draft_en: textEn } = row;
  return {
    symptoms: listIn(row.symptoms).map((key) => ({ key, ...named(STARTER_SYMPTOMS, key) })),
    measurements: listIn(row.measurements).map(
      (key) => named<OfferedMeasurement>(OFFERED_MEASUREMENTS, key).en,
    ),
    draft: textKo || textEn ? { textKo, textEn } : undefined,
  };
}

let guides: Map<string, Guide> | undefined;

/** By the id that the starter list gives each disease. */
export function shippedGuides(): Map<string, Guide> {
  guides ??= new Map(
    parse<Row>(readFileSync(packageFile('data/disease-guides.csv')), { columns: true }).map(
      (row) => [listedDiseaseId(row.id), guideIn(row)],
    ),
  );
  return guides;
}
