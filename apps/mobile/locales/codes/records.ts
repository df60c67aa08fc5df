import { defineCodes } from '../../lib/i18n/text';

defineCodes({
  'error.export_too_large': {
    en: 'This file has over a million records, or one that is too large.',
    ko: '기록이 100만 개를 넘거나 너무 큰 기록이 들어 있는 파일이에요.',
  },
  'error.export_not_utf8': {
    en: 'This file is not UTF-8 text. Choose the JSON file just as it was exported.',
    ko: 'UTF-8 텍스트 파일이 아니에요. 내보낸 JSON 파일을 그대로 골라 주세요.',
  },
  'error.export_incomplete': {
    en: 'This file is cut short or damaged. Copy or export it again.',
    ko: '파일이 잘렸거나 손상됐어요. 다시 복사하거나 내보내 주세요.',
  },
  'error.export_foreign': {
    en: 'This is not a JSON export of this app. CSV files cannot be imported.',
    ko: '이 앱에서 내보낸 JSON 파일이 아니에요. CSV 파일은 가져올 수 없어요.',
  },
  'error.export_too_new': {
    en: 'A newer version of the app made this file. Update the app first.',
    ko: '더 새로운 버전의 앱에서 만든 파일이에요. 먼저 앱을 업데이트해 주세요.',
  },
  'error.app_outdated': {
    en: 'Update the app to sync again. Until then your records are kept on this device.',
    ko: '동기화하려면 앱을 업데이트해 주세요. 그동안 기록은 이 기기에 보관돼요.',
  },
  'error.server_outdated': {
    en: 'The server needs an update before it can sync. Your records are kept on this device.',
    ko: '서버가 업데이트되면 다시 동기화돼요. 그동안 기록은 이 기기에 보관돼요.',
  },
  'error.records_full': {
    en: 'This account holds as many records as it can. New ones are kept on this device only.',
    ko: '계정에 저장할 수 있는 기록이 가득 찼어요. 새 기록은 이 기기에만 보관돼요.',
  },
  'error.export_bad_record': {
    en: 'A record in the file is not valid.',
    ko: '파일에 올바르지 않은 기록이 있어요.',
  },
  'issue.repeated_time': { en: 'Each time can be used once', ko: '같은 시간이 두 번 들어 있어요' },
  'issue.step_not_ahead': {
    en: 'Choose tomorrow or later. For today, edit the medication',
    ko: '내일 이후 날짜를 골라 주세요. 오늘부터라면 약 정보를 수정해 주세요',
  },
  'issue.step_across_midnight': {
    en: 'This moves a dose across midnight, which could double or skip one. Change that time with Edit on the day.',
    ko: '시간이 자정을 넘어 바뀌면 약이 겹치거나 빠질 수 있어요. 이 시간은 그날 ‘수정’에서 바꿔 주세요.',
  },
  'issue.step_after_end': {
    en: 'This is after the medication’s end date',
    ko: '약의 종료일 이후의 날짜예요',
  },
  'issue.same_person_name': {
    en: 'Someone already has this name. Use one that tells them apart',
    ko: '같은 이름이 이미 있어요. 구분할 수 있는 이름을 써 주세요',
  },
  'issue.too_many_people': {
    en: 'An account keeps records for at most {{limit}} people',
    ko: '{{limit}}명까지 추가할 수 있어요',
  },
  'issue.summary_too_long': {
    en: 'A summary covers at most {{limit}} days',
    ko: '요약은 {{limit}}일까지 만들 수 있어요',
  },
  'issue.severity': { en: 'Severity must be 1–10', ko: '심한 정도는 1–10 사이여야 해요' },
  'issue.symptom_exists': {
    en: 'This name is in the list already. Merge the two instead',
    ko: '이미 목록에 있는 이름이에요. 합치기를 이용해 주세요',
  },
  'issue.visit_exists': {
    en: 'This visit is in the list already',
    ko: '같은 진료가 이미 등록되어 있어요',
  },
  'issue.question_exists': { en: 'This is in the list already', ko: '이미 적어 둔 질문이에요' },
  'issue.step_before_start': {
    en: 'Choose a day after the start date. To change the first dose, edit the medication',
    ko: '약의 시작일보다 뒤의 날짜를 골라 주세요. 첫 용량은 약 정보 수정에서 바꿀 수 있어요',
  },
  'issue.step_day_taken': {
    en: 'Another change is planned for this day',
    ko: '이 날짜에는 이미 예약된 변경이 있어요',
  },
  'issue.start_after_step': {
    en: 'A dose change is planned on or before this day. Move or remove it first',
    ko: '이 날짜나 그 전에 예약된 용량 변경이 있어요. 예약을 먼저 옮기거나 취소해 주세요',
  },
  'issue.dose_unused': {
    en: 'Every time below has its own dose, so this one would not be used. Change the dose at each time, and leave this empty',
    ko: '아래 모든 시간에 용량이 따로 적혀 있어 이 용량은 쓰이지 않아요. 시간별 용량을 고치고 이 칸은 비워 주세요',
  },
  'issue.not_a_number': {
    en: 'Enter only a number, such as 2, 0.5 or 1/2',
    ko: '2, 0.5, 1/2처럼 숫자만 입력해 주세요',
  },
  'issue.not_whole': {
    en: 'Enter only a whole number, such as 3',
    ko: '3처럼 소수점 없는 숫자만 입력해 주세요',
  },
  'issue.ambiguous_separator': {
    en: 'This could be thousands or a decimal. Write it like 1500 or 1.5',
    ko: '천 단위인지 소수인지 알 수 없어요. 1500이나 1.5처럼 적어 주세요',
  },
  'issue.ambiguous_fraction': {
    en: 'Leave a space before the fraction, as in 1 1/2, or write 1.5',
    ko: '1 1/2처럼 분수 앞을 띄우거나 1.5처럼 적어 주세요',
  },
});
