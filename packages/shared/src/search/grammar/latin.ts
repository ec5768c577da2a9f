import { finalSwaps, prefixed, stacked, vowelSwaps, type GrammarRules, type StemChange } from './grammar';

const VOWELS = 'aeiouy';
const DOUBLED: StemChange[] = [
  [/([bdfgklmnprst])\1$/, '$1'],
  [/([^aeiou][aeiou])([bdfgklmnprst])$/, '$1$2$2'],
];

const en: GrammarRules = {
  // Separate sets keep "tape" from "tap" and "plane" from "plan".
  endings: [
    '- s ed ing ings',
    'e es ed ing ings',
    'y ies ied ying',
    'f fe ves',
    'e ed ing ement ements',
    'ate ates ated ating ation ations',
    'ct cts cted cting ction ctions',
    'll lled lling llation llations',
    'ter ters tre tres',
    'ber bers bre bres',
    'lor lors lour lours',
    stacked('is iz', 'e ed ing'),
  ],
  changes: [
    [/([bdgmnpt])\1$/, '$1'],
    [/([^aeiou][aeiou])([bdgmnpt])$/, '$1$2$2'],
    [/(ss|x|ch|sh|[aiu]s)e$/, '$1'],
  ],
  irregular: [
    'foot feet',
    'tooth teeth',
    'man men',
    'foreman foremen',
    'break broke broken',
    'build built',
    'bend bent',
    'dig dug',
    'lay laid',
    'dry dried dries',
    'freeze froze frozen',
    'wear worn',
    'fall fell fallen',
    'hang hung',
    'radius radii',
    'aluminium aluminum',
  ],
  fillers: 'a an the of for to and with in on at do does i is are my how what need',
};

const es: GrammarRules = {
  endings: [
    '- s es',
    'o os a as',
    'z ces',
    'ar a an o e ado ada ados adas ando aron amos acion aciones adura aduras',
    'er ir e en io ido ida idos idas iendo ieron imos',
  ],
  irregular: ['luz luces'],
  fillers: 'el la los las un una de del para por con y en al que como',
};

const pt: GrammarRules = {
  endings: [
    '- s es',
    'o os a as',
    'ao oes aes aos',
    'l is',
    'il is eis',
    'm ns',
    'ar a am o ou ei ado ada ados adas ando aram amos acao acoes agem agens',
    'er ir e em eu iu ido ida idos idas endo indo eram iram',
  ],
  irregular: ['pa pas', 'mao maos'],
  fillers: 'o a os as um uma de do da dos das para por com e em no na como',
};

const fr: GrammarRules = {
  endings: ['- s x e es', 'al ail aux ale ales', 'er e es ee ees ent ez ons ant age ages ement', 'ir i ie is ies it'],
  changes: [...finalSwaps('if/iv eux/eus'), [/([lnt])\1$/, '$1']],
  irregular: ['oeil yeux'],
  fillers: 'le la les l un une de d du des pour par avec et en a au aux qu comment',
};

const de: GrammarRules = {
  endings: ['- e en n er ern es s em', 'en e t te ten ter tes et ete eten st ung ungen', 'um en ums'],
  changes: finalSwaps('niss/nis ali/al'),
  prefixes: {
    off: [[/^(an|ab|auf|aus|ein|vor|zu|um|nach|fest)?ge(?=.{3,}(t|en)(e[nrs]?)?$)/, '$1']],
    on: [[/^(an|ab|auf|aus|ein|vor|zu|um|nach|fest)?(?=.{3})/, '$1ge']],
  },
  fillers: 'der die das den dem des ein eine einen fur von mit und im in am an zum zur wie',
};

const it: GrammarRules = {
  endings: [
    'o i a e',
    'io i ia ie e',
    'are a ano ato ata ati ate ando iamo azione azioni atura ature aggio',
    'ere ire e ito ita iti ite uto uta uti ute endo',
  ],
  changes: finalSwaps('ch/c gh/g'),
  fillers: 'il lo la i gli le l un una di d del della dell all nell sull dall da per con e a in come',
};

const nl: GrammarRules = {
  endings: ['- e en s eren je jes tje tjes etje', '- en t d de den te ten ing ingen'],
  changes: [
    ...DOUBLED,
    ...vowelSwaps('aa/a ee/e oo/o uu/u', VOWELS),
    ...finalSwaps('f/v s/z aaf/av oof/ov eef/ev aas/az oos/oz ees/ez'),
  ],
  prefixes: { off: [[/^(aan|af|op|uit|in|vast)?ge(?=.{3,}(t|d|en)e?$)/, '$1']], on: prefixed('ge') },
  fillers: 'de het een van voor met en in op te hoe',
};

const pl: GrammarRules = {
  endings: [
    '- a u e y i o ie em iem om ow owi ach ami mi iach iami iom ia iu ej ego emu ym ych ymi im ich',
    'ac ic yc ec a e i y uje ano ono ane ony ona one any ana anie enie ania enia al ala ali il ila ili',
    'owac uje owal owali owano owany owana owane owanie owania',
  ],
  changes: [...vowelSwaps('e/ ie/ a/e ia/ie', VOWELS), ...finalSwaps('k/c g/dz r/rz t/c d/dz st/sc')],
  irregular: ['noz noza noze nozy nozem'],
  fillers: 'do na w z i dla od po o jak',
};

const ro: GrammarRules = {
  endings: [
    '- a e i u ul ului ua le ele ile ii ei ea lui lor elor ilor uri urile urilor',
    'a at ata ate ati are area arii eaza am',
  ],
  changes: [...vowelSwaps('ea/e oa/o a/e', VOWELS), ...finalSwaps('d/z sc/st')],
  fillers: 'de la cu si pentru din in pe un o cum',
};

const cs: GrammarRules = {
  endings: [
    '- a u e y i o em ou um ech ich ach am ami mi emi im ovi ove eho emu ym ych ymi iho',
    'at it et a i al ala ali il ila ili ano eno any eny ana ena ani eni',
    'ovat uje oval ovali ovano ovany ovana ovani',
  ],
  changes: [...vowelSwaps('e/ u/o', VOWELS), ...finalSwaps('k/c h/z')],
  fillers: 'na do v ve s se z a pro k o jak',
};

const tr: GrammarRules = {
  endings: [
    stacked(
      '- ler lar',
      '- i u si su im um imiz umuz miz muz',
      '- e a ye ya yi yu ni nu ne na de da te ta nde nda den dan ten tan nden ndan in un nin nun le la yle yla',
    ),
    'mek mak me ma di du ti tu dik duk tik tuk ildi uldu ndi ndu indi iyor uyor mis mus ecek acak ilmis ulmus',
  ],
  changes: finalSwaps('p/b t/d k/g'),
  fillers: 've ile icin bir nasil',
};

const id: GrammarRules = {
  endings: [stacked('- an kan i', '- nya')],
  prefixes: {
    off: [
      [/^(?:di|ter|ber|ke|se|per|memper|diper)(?=...)/, ''],
      [/^[mp]e(?:nge(?=...(an|kan|nya)?$)|ng(?=[aeioughk])|m(?=[bfp])|n(?=[cdjz])|(?=[lrwmn]))/, ''],
      [/^[mp]eng(?=[aeiou])/, 'k'],
      [/^[mp]em(?=[aeiou])/, 'p'],
      [/^[mp]en(?=[aeiou])/, 't'],
      [/^[mp]eny(?=[aeiou])/, 's'],
    ],
    on: [
      ...prefixed('di ter ber ke per memper diper'),
      ...['me', 'pe'].flatMap((prefix): StemChange[] => [
        [/^(?=...$)/, `${prefix}nge`],
        [/^(?:k|(?=[aeiough]))/, `${prefix}ng`],
        [/^(?:p|(?=[bf]))/, `${prefix}m`],
        [/^(?:t|(?=[cdjz]))/, `${prefix}n`],
        [/^s/, `${prefix}ny`],
        [/^(?=[lrwmn])/, prefix],
      ]),
    ],
  },
  fillers: 'dan untuk di ke dari yang dengan cara',
};

// Vietnamese words never change.
const vi: GrammarRules = { endings: [], fillers: 'cai va cho' };

export const LATIN_GRAMMARS = { en, es, pt, fr, de, it, nl, pl, ro, cs, tr, id, vi };
