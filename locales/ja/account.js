export default {
  signIn: {
    title: 'ログイン',
    noPassword: 'メールもパスワードも不要。この端末が鍵になります。',
    benefits: {
      log: 'チェックインして、3タップで戦績を記録',
      progress: '得意なエアガンとフィールドがわかる',
      comrades: 'プレイヤーカードで戦友とつながる',
    },
    agreement: 'ログインすると、以下に同意したものとみなされます。',
    haveCode: '引き継ぎコードをお持ちの方',
    startOver: '新しいアカウントを作る',
    ended: 'ログアウトしました',
  },
  onboarding: {
    title: 'ようこそ',
    nameHint: 'ほかのプレイヤーに表示される名前です。',
  },
  transfer: {
    title: '引き継ぎコード',
    intro:
      '引き継ぎコードで、アカウントを新しい端末に移せます。端末をなくしたときに戦績を取り戻せる唯一の方法です。',
    rules:
      'コードは1回限り有効で、期限はありません。コードを知っている人は誰でも引き継げるため、他人には見せないでください。',
    exists: 'コードは発行済みです。なくした場合は再発行してください。',
    confirmSaved: '控えました',
    mayBeVoid: '以前のコードは無効になった可能性があります。早めに再発行してください。',
    shownOnce: 'コードが表示されるのは今回だけです。この端末以外の場所に控えてください。',
    make: 'コードを発行',
    makeAnother: 'コードを再発行',
    copy: 'コードをコピー',
    reminder: '端末の紛失や故障に備えて、引き継ぎコードを控えておきましょう。',
    getCode: '発行する',
    enterTitle: 'アカウントの引き継ぎ',
    enterIntro:
      '以前の端末の設定で発行したコードを入力してください。以前の端末はログアウトされます。',
    redeem: '引き継ぐ',
  },
  settings: {
    title: '設定',
    language: '言語',
    phoneLanguage: '端末の設定に合わせる',
    support: 'サポート',
    signOut: 'ログアウト',
    deleteAccount: 'アカウントを削除',
    deleting: '削除しています。1〜2分かかることがあります。',
    deleted: 'アカウントを削除しました',
    version: 'サバ帳 {{version}}',
  },
};
