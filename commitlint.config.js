module.exports = {
  extends: ['@commitlint/config-conventional'],
  rules: { 'body-empty': [2, 'never'] }
};
