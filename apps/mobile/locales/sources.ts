import { defineText } from '../lib/i18n/text';

export const sourcesText = defineText('sources', {
  title: { en: 'Data sources', ko: '데이터 출처' },
  builtIn: { en: 'Built in', ko: '기본 제공' },
  imported: { en: 'Imported lists', ko: '가져온 목록' },
  noneImported: { en: 'No publisher’s list has been imported.', ko: '가져온 목록이 없어요.' },
  loadedOn: { en: '{{catalogue}}, imported {{date}}', ko: '{{catalogue}}, {{date}}에 가져옴' },
  diseases: { en: 'Diseases', ko: '질환' },
  medicines: { en: 'Medicines', ko: '의약품' },
  hospitals: { en: 'Hospitals', ko: '병원' },
  starter: { en: 'Starter catalogues', ko: '기본 질환·의약품·병원 목록' },
  starterCredit: {
    en: 'Everyday names and aliases are model-labelled and have had no clinical review. Disease codes and genes are from Orphanet (© INSERM 1999) and the Mondo Disease Ontology, both CC BY 4.0. Hospital licence numbers are from Korea’s Ministry of the Interior and Safety.',
    ko: '흔히 쓰는 이름과 다른 이름은 AI 모델이 정리했고 의료진의 감수를 받지 않았어요. 질병 코드와 유전자는 Orphanet(© INSERM 1999)과 Mondo Disease Ontology(모두 CC BY 4.0), 병원 관리번호는 행정안전부 자료를 따랐어요.',
  },
  openTargets: { en: 'Open Targets Platform', ko: 'Open Targets Platform' },
  openTargetsCredit: {
    en: 'Gene–disease association scores, CC0 1.0. It is told nothing about you.',
    ko: '유전자와 질환의 연관성 점수예요(CC0 1.0). 회원 정보는 보내지 않아요.',
  },
  orphanet: { en: 'Orphanet', ko: 'Orphanet' },
  orphanetCredit: {
    en: 'Orphadata: free access data from Orphanet. © INSERM 1999. Available on www.orphadata.com. CC BY 4.0; merged and filtered.',
    ko: 'Orphadata: Orphanet 공개 데이터. © INSERM 1999. www.orphadata.com. CC BY 4.0에 따라 병합하고 추려서 써요.',
  },
  mondo: { en: 'Mondo Disease Ontology', ko: 'Mondo Disease Ontology' },
  mondoCredit: {
    en: 'Monarch Initiative. CC BY 4.0; merged and filtered.',
    ko: 'Monarch Initiative. CC BY 4.0에 따라 병합하고 추려서 써요.',
  },
  kdca: { en: 'Korea Disease Control and Prevention Agency', ko: '질병관리청' },
  kdcaCredit: { en: 'The Rare Disease Helpline’s list.', ko: '희귀질환 헬프라인 희귀질환 목록' },
  hira: { en: 'Health Insurance Review and Assessment Service', ko: '건강보험심사평가원' },
  hiraCredit: { en: 'The drug benefit list.', ko: '약제급여목록 및 급여상한금액표' },
  fda: { en: 'US Food and Drug Administration', ko: '미국 식품의약국(FDA)' },
  fdaCredit: { en: 'Orphan drug designations and approvals.', ko: '희귀의약품 지정 및 허가 목록' },
  mois: { en: 'Ministry of the Interior and Safety', ko: '행정안전부' },
  moisCredit: { en: 'The hospital licence register.', ko: '지방행정 인허가 데이터(병원)' },
  other: { en: 'The operator’s own list', ko: '서비스 관리자가 만든 목록' },
  otherCredit: {
    en: 'Added by the people who run this service.',
    ko: '서비스 관리자가 직접 추가했어요.',
  },
});
