import {findVariableProblems} from './findVariableProblems';

const API_URL_LINE = 'API_URL=https://api.example.com';

test("accepts the app's variables and comments", () => {
  const envText = `# Release\n${API_URL_LINE}\n\nGOOGLE_WEB_CLIENT_ID="id"\n`;

  expect(findVariableProblems(envText)).toEqual([]);
});

test.each(['SECRET_KEY=hunter2', 'export SECRET_KEY = "hunter2"'])(
  'names the variable of %s, without its value',
  line => {
    const [problem] = findVariableProblems(`${API_URL_LINE}\r\n${line}`);

    expect(problem).toMatch(/^SECRET_KEY would ship in the app/);
    expect(problem).not.toContain('hunter2');
  },
);

test.each(['', 'API_URL=http://api.example.com'])(
  'requires an https API_URL in "%s"',
  envText => {
    expect(findVariableProblems(envText)).toEqual([
      'API_URL must be set to an https:// address',
    ]);
  },
);
