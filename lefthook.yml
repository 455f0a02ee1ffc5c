pre-commit:
  parallel: true
  commands:
    format:
      glob: '*.{js,mjs,ts,tsx,json,md,yml}'
      run: npx prettier --check {staged_files}
    lint:
      glob: '*.{js,mjs,ts,tsx}'
      run: npx eslint {staged_files}
    types:
      glob: '*.{ts,tsx}'
      run: npm run typecheck

commit-msg:
  commands:
    commitlint:
      run: npx commitlint --edit {1}

pre-push:
  commands:
    test:
      run: npm test
