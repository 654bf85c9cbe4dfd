export const concepts: Record<string, string> = {
  role: 'team lead, lead role, the role, the job, the position, the post, promotion, vacancy',
  otherCandidate: `someone else, somebody else, another candidate, other candidate, another applicant, other applicant, another person, one of the other,
    other person, one of the other, different candidate, someone with, somebody with, a candidate with, someone who, a candidate who`,
  experience: 'experience, experienced, track record, a record, project leadership, leading projects',
  technical: 'technical, technically, tech, coding, code, system design, engineering',
  project: 'project, workstream, migration, rollout, release, launch, initiative, rebuild',
  friendship: 'friend, friendship, mates, bestie, our relationship',
  family: 'family, mum, mom, mother, dad, father, parent, sister, folks, at home',
  announcement: 'announcement, announce, go public, the email',
  outing: 'drink, pint, beer, wine, coffee, lunch, dinner, pub',
};
