import { describePublishing, type PublishState } from './describePublishing';

const DRAFT: PublishState = {
  isPublished: false,
  wasPublished: false,
  hasEnded: false,
  followerCount: 12,
};

test.each<[Partial<PublishState>, string]>([
  [{ isPublished: true }, '12 followers will be told when you save'],
  [{ followerCount: undefined }, 'Followers will be told when you publish'],
  [{ followerCount: 0 }, 'no followers to tell'],
  [{ hasEnded: true }, 'no one will be told'],
  [{ isPublished: true, wasPublished: true }, '12 more followers will be told'],
  [{ wasPublished: true }, 'no longer listed'],
])('describes %j as "%s"', (changes, expectedText) => {
  expect(describePublishing({ ...DRAFT, ...changes })).toContain(expectedText);
});
