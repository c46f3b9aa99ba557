interface VariableRule {
  /** Used outside of production when the variable is unset or empty. */
  fallback: string;
  /** Completes the sentence "NAME must be …". */
  requirement: string;
  isValid: (value: string, isProduction: boolean) => boolean;
}

/** Google's published test account, whose impressions and clicks do not count as invalid traffic. */
const ADMOB_TEST_PUBLISHER = 'ca-app-pub-3940256099942544';

const URL_FORMAT: Omit<VariableRule, 'fallback'> = {
  requirement: 'an HTTPS URL (HTTP is accepted only outside of production)',
  isValid: (value, isProduction) => {
    const allowedProtocols = isProduction ? ['https:'] : ['https:', 'http:'];
    return URL.canParse(value) && allowedProtocols.includes(new URL(value).protocol);
  },
};

const ADMOB_APP_ID_FORMAT: Omit<VariableRule, 'fallback'> = {
  requirement: 'an AdMob app id (ca-app-pub-DIGITS~DIGITS)',
  isValid: (value) => /^ca-app-pub-\d+~\d+$/.test(value),
};

const ADMOB_UNIT_ID_FORMAT: Omit<VariableRule, 'fallback'> = {
  requirement: 'an AdMob ad unit id (ca-app-pub-DIGITS/DIGITS)',
  isValid: (value) => /^ca-app-pub-\d+\/\d+$/.test(value),
};

const RULES = {
  APPLICATION_ID: {
    fallback: 'com.example.trigcalculator',
    // iOS rejects underscores and Android rejects hyphens.
    requirement: 'a reverse domain name of letters and digits',
    isValid: (value) => /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(value),
  },
  COMMUNITY_URL: { ...URL_FORMAT, fallback: 'https://example.com/community' },
  PRIVACY_POLICY_URL: { ...URL_FORMAT, fallback: 'https://example.com/privacy' },
  TUTORIAL_BASE_URL: { ...URL_FORMAT, fallback: 'https://example.com/tutorials/' },
  REMOVE_ADS_PRODUCT_ID: {
    fallback: 'remove_ads',
    requirement: 'a product id of lowercase letters, digits, underscores and periods',
    isValid: (value) => /^[a-z\d][a-z\d_.]*$/.test(value),
  },
  ADMOB_IOS_APP_ID: { ...ADMOB_APP_ID_FORMAT, fallback: `${ADMOB_TEST_PUBLISHER}~1458002511` },
  ADMOB_ANDROID_APP_ID: { ...ADMOB_APP_ID_FORMAT, fallback: `${ADMOB_TEST_PUBLISHER}~3347511713` },
  ADMOB_IOS_BANNER_ID: { ...ADMOB_UNIT_ID_FORMAT, fallback: `${ADMOB_TEST_PUBLISHER}/2934735716` },
  ADMOB_ANDROID_BANNER_ID: { ...ADMOB_UNIT_ID_FORMAT, fallback: `${ADMOB_TEST_PUBLISHER}/6300978111` },
} satisfies Record<string, VariableRule>;

type VariableName = keyof typeof RULES;

export const VARIABLE_NAMES = Object.keys(RULES) as VariableName[];

function listValidationErrors(name: VariableName, value: string, isProduction: boolean): string[] {
  const rule: VariableRule = RULES[name];
  if (value === '') return [`${name} is required in a production build`];
  return rule.isValid(value, isProduction)
    ? []
    : [`${name} must be ${rule.requirement}, received "${value}"`];
}

/** A relative URL resolves inside a base URL only if the base ends with a slash. */
function appendTrailingSlash(url: string): string {
  return url.endsWith('/') ? url : `${url}/`;
}

/** Throws one error that names every missing or malformed variable of `environment`. */
export function readBuildVariables(
  environment: Record<string, string | undefined>,
): Record<VariableName, string> {
  const isProduction = environment.EAS_BUILD_PROFILE === 'production';
  const getValue = (name: VariableName): string =>
    environment[name]?.trim() || (isProduction ? '' : RULES[name].fallback);

  const validationErrors = VARIABLE_NAMES.flatMap((name) =>
    listValidationErrors(name, getValue(name), isProduction),
  );
  if (validationErrors.length > 0) {
    throw new Error(`Invalid environment variables (see .env.example):\n${validationErrors.join('\n')}`);
  }

  const entries = VARIABLE_NAMES.map((name) => [name, getValue(name)]);
  return {
    ...Object.fromEntries(entries),
    TUTORIAL_BASE_URL: appendTrailingSlash(getValue('TUTORIAL_BASE_URL')),
  };
}
