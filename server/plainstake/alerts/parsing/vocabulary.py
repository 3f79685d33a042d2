"""The word classes of alert text. Every word is in lower case and has no apostrophe."""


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
    pullback selloff nosedives dropoff weakens eases retraces bottoms collapses shed sheds downside downward
    downwards negative
""")
RISE_WORDS = _split_words("""
    rise rises rising rose climb climbs climbing climbed jump jumps jumping rally rallies surge surges soar soars spike
    spikes pop pops gain gains increase increases grow grows rebound rebounds recover recovers bounce bounces rocket
    rockets skyrockets rip rips moons advances blasts zooms leaps vaults strengthens appreciates up breakout upside
    upward upwards positive
""")
MOVE_WORDS = _split_words("""
    move moves moving moved movement swing swings swinging change changes changed fluctuate fluctuates fluctuation shift
    shifts vary varies volatility volatile
""")
# Words that can stand between a symbol and its threshold without changing the condition.
NEUTRAL_WORDS = _split_words("""
    a an the it its is are be been has have had gone go goes going went get gets getting got trade trades trading sell
    sells selling cost costs priced price prices stock stocks share shares etf fund quote ever even again back out just
    only actually finally really suddenly first next somehow all way anywhere anything anytime any time to at of by than
    that this or and if when whenever once as soon in on for s should would will does do happens manages starts makes
    comes becomes turns ends lands reach reaches reaching hit hits hitting touch touches cross crosses crossing break
    breaks breaking breach breaches through thru push pushes blow blows shoot shoots run runs creep creeps edge edges
    head heads drift drifts pull pulls tick ticks inch inches bust busts punch punches burst bursts dollars dollar usd
    level mark line point target threshold alert alerts alarm notification notify ping tell text warn let me know please
    pls plz i im my like say equal equals least most low high today day daily intraday single one session percent big
    large sharply either direction both directions ways watch keep eye want need set inc corp company class b c case
    with sees there theres hey so within worth you u can could now right away immediately bit little happen start manage
    barrier support resistance floor ceiling per each apiece ish exactly flat sharp
""")
NOTIFY_WORDS = _split_words("""
    alert alerts alarm notify notified notification ping tell text warn know lmk message buzz remind reminder heads
    shout holler hear warning hmu txt notif nudge flag watch email inform signal
""")
# Words that start a courtesy or a new clause, and so end the condition: "below 150 thanks", "below 150 send a push".
CLOSING_WORDS = NOTIFY_WORDS | _split_words("""
    please pls plz thanks thank thx ty tia cheers ok okay k lol haha bro dude man mate asap quick quickly straight
    i im id ill ive we so then let send give get hit drop shoot call ring wake beep dm make thats gonna wanna looking
    thinking trigger triggers yeah yea ya yo eh alright buddy boss folks guys kindly
""")
RECAP_WORDS = _split_words("""
    recap recaps summary summaries summarize summarise digest report update updates overview rundown briefing brief
    review roundup snapshot wrap wrapup checkin checkup breakdown numbers results stats status highlights portfolio
    holdings investments performance
""")

NEGATION_WORDS = _split_words("""
    not no never dont doesnt didnt isnt wont cant unless except excluding skip without until till stop cancel delete
    remove pause disable mute unsubscribe instead edit
""")
TRADE_WORDS = _split_words("buy sell short purchase order limit")
PAST_TENSE_WORDS = _split_words("""
    was were went dropped fell dipped rose climbed exceeded topped moved changed crossed broke got yesterday
""")
# Quantities other than the share price, and conditions other than reaching a level.
UNSUPPORTED_WORDS = _split_words("""
    volume cap capitalization pe ratio yield dividend dividends earnings eps revenue revenues sales margin rsi macd sma
    ema beta average avg position holding holdings stake portfolio balance investment weight allocation value profit
    profits loss losses return returns basis paid bought analyst analysts rating news option options calls puts futures
    stay stays remain remains holds close closes closing closed open opens opening premarket afterhours hours minutes
    before after between outside range near around approaches twice tomorrow tonight
""")
# After a number, these make it something other than a price in the major unit.
UNIT_WORDS = _split_words("m mm mn b bn t million billion trillion x times points pts cents cent c shares")
REFERENCE_WORDS = _split_words("from since peak ath off current currently another further extra versus vs compared")
MULTI_DAY_WORDS = _split_words("""
    days week weeks weekly wk month months monthly quarter year years yearly ytd overall total sessions hour hr minute
    min mins overnight weekend fortnight
""")
FOREIGN_CURRENCY_WORDS = _split_words("""
    ¤ € £ ¥ ₹ ₩ ₿ eur euro euros gbp pound pounds quid pence sterling jpy yen cad canadian aud australian chf franc
    francs inr rupee rupees rs cny rmb yuan mxn peso pesos brl reais sek nok dkk kr krona kronor kroner hkd sgd nzd krw
    won zar rand pln zloty btc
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
# Subjects that a recap of the portfolio does not cover.
OTHER_TOPIC_WORDS = _split_words("news headlines weather crypto")
TIME_ZONE_WORDS = _split_words("""
    et est edt ct cst cdt mt mst mdt pt pst pdt utc gmt bst cet cest ist jst aest eastern central mountain pacific
    london york
""")

# A word one edit away from one of these, with the same first letter, is read as that word.
SPELLING_TARGETS = _split_words("""
    below under beneath lower above over higher exceeds drops falls dips sinks rises climbs goes gets moves swings
    changes than percent dollars euros when alert notify price stock recap summary digest update report portfolio every
    daily weekly monthly weekday weekdays morning afternoon evening night noon midnight monday tuesday wednesday
    thursday friday saturday sunday either direction
""")
# Ordinary words that are one edit away from a spelling target.
CORRECTLY_SPELLED_WORDS = _split_words("""
    does what ever even event fails fills gods gems sings swims then thank that thanks later loser lover movies modes
    risks rides rules noun might money sundae drips pride prize stack stick stuck resort repost gots week
""")
ABBREVIATIONS = {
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

KNOWN_WORDS = frozenset().union(
    BELOW_WORDS,
    ABOVE_WORDS,
    BEYOND_WORDS,
    FALL_WORDS,
    RISE_WORDS,
    MOVE_WORDS,
    NEUTRAL_WORDS,
    NOTIFY_WORDS,
    RECAP_WORDS,
    NEGATION_WORDS,
    TRADE_WORDS,
    PAST_TENSE_WORDS,
    UNSUPPORTED_WORDS,
    REFERENCE_WORDS,
    MULTI_DAY_WORDS,
    FOREIGN_CURRENCY_WORDS,
    DAY_CODE_BY_NAME,
    UNSUPPORTED_SCHEDULE_WORDS,
    OTHER_TOPIC_WORDS,
    TIME_ZONE_WORDS,
    SPELLING_TARGETS,
    CORRECTLY_SPELLED_WORDS,
)
