/** Lists the acceptance checks by number, and fails the run unless each has run and passed. */
import type { Reporter, Suite, TestCase } from '@playwright/test/reporter';

const CHECK_COUNT = 12;

function verdict(tests: TestCase[]) {
  if (tests.length === 0) return 'MISSING';
  return tests.every((test) => test.results.at(-1)?.status === 'passed')
    ? 'passed'
    : 'NOT PASSED';
}

export default class AcceptanceReporter implements Reporter {
  private tests: TestCase[] = [];

  onBegin(_config: unknown, suite: Suite) {
    this.tests = suite.allTests();
  }

  async onEnd() {
    let hasFailed = false;
    for (let number = 1; number <= CHECK_COUNT; number++) {
      const name = `Acceptance check ${number}:`;
      const result = verdict(
        this.tests.filter(({ title }) => title.startsWith(name))
      );
      console.log(name, result);
      hasFailed ||= result !== 'passed';
    }
    return hasFailed ? { status: 'failed' as const } : undefined;
  }
}
