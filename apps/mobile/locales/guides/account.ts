import type { Guide } from './guide';

export const accountGuides: Guide[] = [
  {
    id: 'start',
    title: { en: 'Sign up', ko: '가입하기' },
    steps: [
      {
        en: 'On **Home**, tap **Sign up or sign in**, then **Sign up**.',
        ko: '**홈**에서 **가입 또는 로그인**을 누르고 **회원가입**을 골라요.',
      },
      {
        en: 'Enter an e-mail address and a password of at least 10 characters.',
        ko: '이메일과 10자 이상의 비밀번호를 입력해요.',
      },
      {
        en: 'Write down the **Recovery code**. It is shown only once.',
        ko: '**복구 코드**를 적어 두세요. 한 번만 보여 드려요.',
      },
      {
        en: 'Agree to the use of your health data, then say who the records are for, and choose the diseases and a nickname.',
        ko: '건강정보 이용에 동의하고, 누구의 기록을 남길지와 질환, 닉네임을 정해요.',
      },
    ],
    notes: [
      {
        en: 'An account is for someone aged 14 or over. A child’s records go in their guardian’s account.',
        ko: '만 14세 이상만 가입할 수 있어요. 아이의 기록은 보호자 계정에서 관리해요.',
      },
      {
        en: 'If you have signed up before, sign in. Signing up with another password makes a second, empty account.',
        ko: '가입한 적이 있다면 로그인해 주세요. 다른 비밀번호로 다시 가입하면 빈 계정이 하나 더 생겨요.',
      },
    ],
  },
  {
    id: 'password',
    title: { en: 'Get back in without your password', ko: '비밀번호를 잊었을 때' },
    steps: [
      {
        en: 'On the sign-in form, tap **Forgot your password?**',
        ko: '로그인 화면에서 **비밀번호를 잊으셨나요?** 버튼을 눌러요.',
      },
      {
        en: 'Enter your e-mail address, your **Recovery code** and a new password.',
        ko: '이메일, **복구 코드**, 새 비밀번호를 입력해요.',
      },
      {
        en: 'Keep the new code that you are shown. The old one no longer works.',
        ko: '새로 나온 코드를 보관해 주세요. 이전 코드는 더 쓸 수 없어요.',
      },
    ],
    notes: [
      {
        en: 'With no code, use **Mail me a link instead** if it is offered and your address is confirmed. Otherwise ask whoever runs this service for a link.',
        ko: '코드가 없다면 **메일로 링크 받기**를 이용해요. 이 버튼이 없거나 이메일 주소를 확인해 두지 않았다면 서비스 관리자에게 재설정 링크를 요청해 주세요.',
      },
    ],
  },
  {
    id: 'data',
    title: { en: 'Move, export or delete your data', ko: '기록 옮기기, 내보내기, 탈퇴하기' },
    steps: [
      {
        en: 'Before you change phones, check that **Settings › My data** says **Everything is synced**. Then sign in on the new one.',
        ko: '휴대폰을 바꾸기 전에 **설정 › 내 데이터**에 **모두 동기화됐어요** 표시가 있는지 확인하고, 새 휴대폰에서 로그인해요.',
      },
      {
        en: 'For a copy of your own, tap **Export my records (JSON)** there. The CSV files are for spreadsheets.',
        ko: '사본이 필요하면 같은 화면에서 **내 기록 내보내기 (JSON)** 버튼을 눌러요. CSV 파일은 엑셀에서 열 수 있어요.',
      },
      {
        en: 'To leave, open **Settings › Delete account**. It cannot be undone.',
        ko: '탈퇴는 **설정 › 회원 탈퇴**에서 해요. 되돌릴 수 없어요.',
      },
    ],
    notes: [
      {
        en: 'Exported files have no password. Keep them somewhere private.',
        ko: '내보낸 파일에는 암호가 없어요. 안전한 곳에 보관해 주세요.',
      },
      {
        en: 'Signing a lost phone out, in **Signed-in devices**, stops its syncing. It does not erase the records on it.',
        ko: '휴대폰을 잃어버렸다면 **로그인한 기기**에서 로그아웃시켜 동기화를 멈출 수 있어요. 그 기기에 있던 기록까지 지워지지는 않아요.',
      },
    ],
  },
];
