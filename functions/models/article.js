export const ARTICLE_TITLE_MAX = 300;
export const ARTICLE_SUMMARY_MAX = 200;
export const ARTICLE_URL_MAX = 2000;
export const SOURCE_NAME_MAX = 200;
export const NEWS_WORD_MAX = 40;
export const NEWS_WORDS_MAX = 50;
