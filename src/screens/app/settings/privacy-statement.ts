/** A test keeps docs/privacy.md equal to this text. */
export function getPrivacyStatement(serviceName: string) {
  return {
    summary: 'Dawnline has no account and no server. Its makers never receive your data.',
    sections: [
      {
        id: 'storage',
        title: 'What stays on this phone',
        paragraphs: [
          'Your synced history, scores, journal, plans, birth year, sex and settings are kept in the app’s own storage, which is left out of cloud backups. Every score is worked out here.',
          'The keys to your connection are kept in the phone’s secure storage. Of your account ID, only a one-way hash is saved, so that two people’s histories are never mixed.',
        ],
      },
      {
        id: 'network',
        title: 'Who Dawnline talks to',
        paragraphs: [
          `Only ${serviceName}, once you connect. You sign in through your browser, so Dawnline never sees your password. Access is read-only and limited to what you allow.`,
          'Dawnline also syncs in the background. The service sees these requests, and its own privacy policy covers them. Your journal, plans and scores are never sent to it.',
        ],
      },
      {
        id: 'tracking',
        title: 'No ads or tracking',
        paragraphs: ['The app holds no advertising, analytics, tracking or crash reporting.'],
      },
      {
        id: 'sharing',
        title: 'What you choose to share',
        paragraphs: [
          'A share card shows the date and the figures that you pick, with no name, birth year or notes.',
          'An export holds your history, journal, plans, profile and preferences, but not the keys to your connection. It isn’t encrypted, so keep it somewhere you trust.',
        ],
      },
      {
        id: 'deletion',
        title: 'Removing your data',
        paragraphs: [
          `Disconnect, in Settings, removes the keys and asks ${serviceName} to end Dawnline’s access. “Delete all local data” also erases everything that Dawnline keeps on this phone.`,
          'Neither changes your records at the service, or files that you have already shared.',
        ],
      },
    ],
  } as const;
}
