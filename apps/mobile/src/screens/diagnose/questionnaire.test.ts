import { expect, test } from '@jest/globals';
import { getQuestionnaireStep } from './questionnaire';

const PROPOSAL = {
  candidates: ['leaf-spot', 'black-spot', 'rust'].map((problemCode) => ({ problemCode })),
  symptomGroups: [
    {
      code: 'spots',
      symptoms: [
        { code: 'smallSpots', problemCodes: ['black-spot', 'leaf-spot'] },
        { code: 'orangeSpots', problemCodes: ['rust'] },
      ],
    },
  ],
};

test('a symptom of one problem ends the questions after two answers', () => {
  const step = getQuestionnaireStep(PROPOSAL, ['spots', 'orangeSpots']);

  expect(step).toEqual({ candidate: { problemCode: 'rust' } });
});

test('a shared symptom asks a third question, with the likeliest cause first', () => {
  const step = getQuestionnaireStep(PROPOSAL, ['spots', 'smallSpots']);

  expect(step).toMatchObject({ options: [{ code: 'black-spot' }, { code: 'leaf-spot' }] });
});

test('the third answer names the problem', () => {
  const step = getQuestionnaireStep(PROPOSAL, ['spots', 'smallSpots', 'black-spot']);

  expect(step).toEqual({ candidate: { problemCode: 'black-spot' } });
});
