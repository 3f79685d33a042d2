"""The word classes of alert text. Every word is in lower case and has no apostrophe.

A request is saved only if each of its words is in PRICE_ALERT_WORDS or RECAP_REQUEST_WORDS. A word that changes the
meaning in some sentences ("call", "target") belongs in neither, but in a phrase of normalization.PHRASE_REPLACEMENTS.
"""

from plainstake.alerts.parsing.numbers import VALUE_BY_NAME


def _split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


BELOW_WORDS = _split_words("below under beneath underneath sub less lower cheaper south")
ABOVE_WORDS = _split_words("""
    above over more higher greater north exceed exceeds exceeding exceeded top tops topping topped surpass surpasses
    surpassing clear clears clearing eclipses beats bigger larger
""")
# These point upwards unless a verb in FALL_WORDS says otherwise.
BEYOND_WORDS = _split_words("past beyond pass passes passing")
FALL_WORDS = _split_words("""
    drop drops dropping dropped fall falls falling fell dip dips dipping dipped sink sinks sinking slip slips slipping
    slide slides sliding tumble tumbles plunge plunges plummet plummets crash crashes tank tanks dive dives decline
    declines decrease decreases slump slumps retreat retreats lose loses dump dumps crater craters sag sags down
    pullback selloff nosedives dropoff weakens eases retraces bottoms collapses shed sheds downside downward downwards
    negative sank sunk slid slipped tumbled tumbling plunged plunging plummeting crashed crashing tanked tanking diving
    declined declining decreased decreasing slumping losing dumping corrects stumbles skids sours softens shrinks
    descends bleeds caves buckles cools deflates dwindles nosedive nukes plops ducks descend collapse retrace
""")
RISE_WORDS = _split_words("""
    rise rises rising rose climb climbs climbing climbed jump jumps jumping rally rallies surge surges soar soars spike
    spikes pop pops gain gains increase increases grow grows rebound rebounds recover recovers bounce bounces rocket
    rockets skyrockets rip rips moons advances blasts zooms leaps vaults strengthens appreciates up breakout upside
    upward upwards positive risen jumped rallied rallying surged surging soared soaring spiked spiking popping gained
    gaining increased increasing recovered pump pumps pumping flies fly explodes rallys ascends lifts improves sprints
    reclaims regains advance leap moon skyrocket zoom blast
""")
MOVE_WORDS = _split_words("""
    move moves moving moved movement swing swings swinging change changes changed fluctuate fluctuates fluctuation shift
    shifts vary varies volatility volatile movements swung changing fluctuating fluctuations shifted variation deviates
    swerves wobbles
""")
# Words that can stand between a symbol and its threshold without changing the condition.
NEUTRAL_WORDS = _split_words("""
    a actually again alarm alert alerts all amount an and any anymore anything anytime anywhere apiece are as at
    available away b back barely barrier be becomes been begins big bit blow blows both breach breached breaches break
    breaking breaks briefly broke broken buck bucks burst bursts bust busts by can case ceiling class come comes coming
    company corp cost costs could crack cracks crazy creep creeps cross crossed crosses crossing daily dares day decides
    direction directions do does dollar dollars dramatic drastic drift drifts each edge edges either ends equal equals
    etf even eventually ever exactly experiences eye far fast finally find finds first flat floor for fund get gets
    getting go goes going gone got gotten had happen happens hard has have head heading heads hey hit hits hitting hops
    huge i if im immediately in inc inch inches intraday is ish it its just keep key know lands large least let level
    like line listed little magic major make makes making manage managed manages mark massive me momentarily most much
    my need next notable notice notification notify now nudges of on once one only or out peeks per percent ping please
    pls plus plz point poke pokes possibly posts price priced prices psychological pull pulls punch punches push pushes
    quickly quote quoted races reach reached reaches reaching really records registers resistance right rough round run
    runs s sails say see sees sell selling sells session set share shares sharp sharply shoot shoots should shows
    significant single sits size sized slice slices slightly slowly smash smashes sneak sneaks so somehow somewhere soon
    spot start starts steps stock stocks strays strong sudden suddenly support symbol takes tell territory text than
    that the there theres this threshold through thru tick ticker ticks time to today touch touched touches trade traded
    trades trading travels turns u undergoes usd valued violent wanders want warn watch way ways well went when whenever
    wild will wind winds with worth would you your
""")
NOTIFY_WORDS = _split_words("""
    alert alerts alarm notify notified notification ping tell text warn know lmk message buzz remind reminder heads
    shout holler hear warning hmu txt notif nudge flag watch email inform signal alerted alerting alarms notifications
    notifying notifs pinged pinging texted texting warned buzzed reminded informed messaged messaging telling told
""")
# Words that ask for an alert or a recap, and courtesies.
REQUEST_WORDS = _split_words("""
    a able about activate actually add advise advised ahead all alright also am an and any anyway anyways app appreciate
    appreciated are arrange asap ask asking assistant at attention automatically aware awesome babe banner basically be
    beep bell boss bro bruh btw buddy bug but can care check cheers chief configure cool could create dawg dear dm do
    dude eh enable er fam favor favour find fire folks follow for friend fyi gday get gets getting gimme give go going
    gonna good got gotta grateful great greetings guys haha handy happy have hear hearing hello help helpful hey hi hit
    hiya hm hmm honestly hook hope hopefully hoping how howdy i id idea ideally if ill im important instant instantly
    interested iphone is it ive just k keen keeping kind kindly know learn lemme let lets letting like lol look looking
    loop love lovely make man mate maybe me might mind miss mobile monitor monitoring much my myself need needed needs
    new nice note notice now nudged of oh oi ok okay omg on one out pal pay perfect phone place plainstake pleas please
    pls plse plz poke pop popup possible possibly posted prefer promptly push put question quick quickie quickly real
    really receive remember request require required ring sale say schedule scheduled see send sending sent set setup
    shoot should signal simple sir so some something sorry sound start straight sup super sure ta tabs thank thanks
    thanx that thats the then thing this thnx thx tia tip tipped tnx to track tracking trigger triggers trouble troubled
    try trying turn ty u uh uhh um umm updated ur urgent urgently us wake wanna want wanted wanting watching way we well
    will wish with wonderful wondering word would ya yall yea yeah yep yes yo you youd your yup
""")
RECAP_WORDS = _split_words("""
    recap recaps summary summaries summarize summarise digest report update updates overview rundown briefing brief
    review roundup snapshot wrap wrapup checkin checkup breakdown numbers results stats status highlights portfolio
    holdings investments performance reports digests rundowns briefings reviews recapping debrief synopsis lowdown tldr
    scorecard readout
""")
# Words that describe a recap of the whole portfolio, or its place in the day.
RECAP_DETAIL_WORDS = _split_words("""
    account accounts across activity after afternoon afternoons again around arrive arrives assets automatic
    automatically balance basic bed bedtime been before being best big biggest breakfast brief by catch changed changes
    clock coffee complete comprehensive concise condensed covering daily day deliver delivered detailed did dinner does
    doing done down drop each early end entire evening evenings every everything exactly fared faring fill full funds
    gains general going gone happened happening has how hows important in into investing investment is it its keep key
    late little local look looking looks losers losses lunch main market markets morning mornings moved movement
    movements movers moves night nights oclock once our over overall per performed performing personal please pm
    positions prefer preferably progress prompt punctually ready recurring regular regularly repeat repeating returns
    routine run scheduled shares sharp short show simple small stand standard standing stands stocks stuff there things
    thorough through time tiny top total trading up usual value was week weekly went were what whats where whole winners
    work worst wrap
""")

NEGATION_WORDS = _split_words("""
    not no never dont doesnt didnt isnt wont cant unless except excluding skip without until till stop cancel delete
    remove pause disable mute unsubscribe instead edit
""")
TRADE_WORDS = _split_words("buy sell short purchase order limit")
PAST_TENSE_WORDS = _split_words("""
    was were went dropped fell dipped rose climbed exceeded topped moved changed crossed broke got yesterday
""")
# Quantities other than the share price, and conditions other than reaching a level. These select the reason shown.
UNSUPPORTED_WORDS = _split_words("""
    volume cap capitalization pe ratio yield dividend dividends earnings eps revenue revenues sales margin rsi macd sma
    ema beta average avg position holding holdings stake portfolio balance investment weight allocation value profit
    profits loss losses return returns basis paid bought analyst analysts rating news option options calls puts futures
    stay stays remain remains holds close closes closing closed open opens opening premarket afterhours hours minutes
    before after between outside range near around approaches twice tomorrow tonight
""")
# After a number, these make it something other than a price.
UNIT_WORDS = _split_words("b k point shares trades day")
REFERENCE_WORDS = _split_words("from since peak ath off current currently another further extra versus vs compared")
MULTI_DAY_WORDS = _split_words("""
    days week weeks weekly wk month months monthly quarter year years yearly ytd overall total sessions hour hr minute
    min mins overnight weekend fortnight
""")
FOREIGN_CURRENCY_WORDS = _split_words("""
    ¤ eur euro euros gbp pound pounds quid pence sterling jpy yen cad canadian aud australian chf franc francs inr rupee
    rupees rs cny rmb yuan mxn peso pesos brl reais sek nok dkk kr krona kronor kroner hkd sgd nzd krw won zar rand pln
    zloty btc
""")

DAY_CODE_BY_NAME = {
    name: names[0].upper()
    for line in (
        "mon monday mondays mons",
        "tue tuesday tuesdays tues",
        "wed wednesday wednesdays weds",
        "thu thursday thursdays thur thurs",
        "fri friday fridays",
        "sat saturday saturdays",
        "sun sunday sundays",
    )
    for names in [line.split()]
    for name in names
}
UNSUPPORTED_SCHEDULE_WORDS = _split_words("""
    month months monthly quarterly year yearly annually hourly hour hours biweekly fortnight fortnightly weeks days
    other alternate second third last twice weekend weekends tomorrow tonight today but if starting beginning
""")
TIME_ZONE_WORDS = _split_words("""
    et est edt ct cst cdt mt mst mdt pt pst pdt utc gmt bst cet cest ist jst aest eastern central mountain pacific
    london york
""")

# A word one edit away from one of these, with the same first letter, is read as that word.
SPELLING_TARGETS = _split_words("""
    below under beneath lower above over higher exceeds drops falls dips sinks rises climbs goes gets moves swings
    changes than percent dollars euros when alert notify price stock recap summary digest update report portfolio every
    daily weekly monthly weekday weekdays morning afternoon evening night noon midnight monday tuesday wednesday
    thursday friday saturday sunday either direction tell know please send message notification remind shares trades
    bucks breaks crosses reaches jumps slips surpasses cheaper greater moving overview rundown briefing thanks everyday
""")
# Ordinary words that are one edit away from a spelling target.
CORRECTLY_SPELLED_WORDS = _split_words("""
    does what ever even event fails fills gods gems sings swims then thank that thanks later loser lover movies modes
    risks rides rules noun might money sundae drips pride prize stack stick stuck resort repost gots week tall till toll
    sand seed spend shores shapes traders brakes books backs knew
""")
ABBREVIATIONS = {
    "wen": "when",
    "whn": "when",
    "iff": "if",
    "kno": "know",
    "tel": "tell",
    "snd": "send",
    "msg": "message",
    "gos": "goes",
    "ea": "each",
    "cn": "can",
    "drps": "drops",
    "letme": "let me",
    "tellme": "tell me",
    "alertme": "alert me",
    "blw": "below",
    "abv": "above",
    "ovr": "over",
    "pct": "percent",
    "pc": "percent",
    "bucks": "dollars",
    "wkdays": "weekdays",
    "wkday": "weekday",
    "workday": "weekday",
    "workdays": "weekdays",
    "weeknight": "weekday night",
    "weeknights": "weekdays night",
    "everyday": "daily",
    "nightly": "daily night",
    "midday": "noon",
    "wensday": "wednesday",
    "wendsday": "wednesday",
}

DIRECTION_WORDS = BELOW_WORDS | ABOVE_WORDS | BEYOND_WORDS
CONDITION_WORDS = DIRECTION_WORDS | FALL_WORDS | RISE_WORDS | MOVE_WORDS
CLAUSE_WORDS = CONDITION_WORDS | NEUTRAL_WORDS | NOTIFY_WORDS
PRICE_ALERT_WORDS = CLAUSE_WORDS | REQUEST_WORDS | TRADE_WORDS
RECAP_REQUEST_WORDS = RECAP_WORDS | RECAP_DETAIL_WORDS | REQUEST_WORDS | NOTIFY_WORDS | set(DAY_CODE_BY_NAME)
KNOWN_WORDS = frozenset().union(
    PRICE_ALERT_WORDS,
    RECAP_REQUEST_WORDS,
    NEGATION_WORDS,
    PAST_TENSE_WORDS,
    UNSUPPORTED_WORDS,
    REFERENCE_WORDS,
    MULTI_DAY_WORDS,
    FOREIGN_CURRENCY_WORDS,
    UNSUPPORTED_SCHEDULE_WORDS,
    TIME_ZONE_WORDS,
    SPELLING_TARGETS,
    CORRECTLY_SPELLED_WORDS,
    VALUE_BY_NAME,
)
