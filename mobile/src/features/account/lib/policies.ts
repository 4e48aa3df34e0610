export const policies = {
  rules: {
    title: 'Community rules',
    sections: {
      'Be a good neighbour':
        'Disagree with ideas, not people. No harassment, threats, hate or violence.',
      'Remember who is here':
        'Members can be as young as 16. No nudity or sexual content, and never any approach of that kind.',
      'Keep it on the porch':
        'Don’t share other members’ posts, messages or details outside Porchlight without asking.',
      'No spam':
        'No scams, no bulk messages, and no pretending to be someone else.',
      'Invite with care':
        'Moderators can see who invited whom. Invite people you would vouch for.',
      'Speak up':
        'Report what breaks these rules, and block anyone you like. Moderators remove content and suspend accounts.',
    },
  },
  privacy: {
    title: 'Privacy notice',
    sections: {
      'What members see':
        'Your profile, posts, comments, stories, follows, and the rooms and meetups you join. Nobody outside Porchlight sees them.',
      'What stays private':
        'Your email and birth date. Your position never leaves your phone, and location is removed from photos and videos. Rooms are not recorded.',
      Messages:
        'Only the two of you can read a conversation in the app. They are not end-to-end encrypted: the operator of this community runs the database, on Google’s Firebase.',
      'What moderators see':
        'Anything that is reported, including a single reported message, with who invited its author and their past removals.',
      'When you delete your account':
        'Your profile, content, media and conversations are erased. We keep reports and the moderation log, and, without your name, approved places and used invite codes. Other members’ replies and shares keep a reference that leads nowhere.',
    },
  },
};
