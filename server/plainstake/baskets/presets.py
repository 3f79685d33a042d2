"""The preset themes. Reasons describe each business and hold no figures, so that they do not go out of date."""

from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class PresetItem:
    symbol: str
    weight_percent: int
    reason: str

    @property
    def target_weight(self) -> Decimal:
        return Decimal(self.weight_percent) / 100


@dataclass(frozen=True)
class PresetTheme:
    id: str
    name: str
    description: str
    risk: str
    items: list[PresetItem]


PRESET_THEMES = [
    PresetTheme(
        id="clean-energy",
        name="Clean energy",
        description="Companies that build and run solar, wind, hydro and battery power.",
        risk="Projects depend on interest rates and subsidies, so prices can swing widely.",
        items=[
            PresetItem("NEE", 25, "Runs a large utility and a large fleet of wind and solar farms."),
            PresetItem("ICLN", 20, "A fund that adds clean energy companies from many countries."),
            PresetItem("FSLR", 15, "Makes solar panels for power plants."),
            PresetItem("BEP", 15, "Owns hydro, wind and solar plants that sell power on long contracts."),
            PresetItem("TSLA", 15, "Makes electric cars, and batteries for homes and the grid."),
            PresetItem("ENPH", 10, "Makes the inverters and batteries behind rooftop solar."),
        ],
    ),
    PresetTheme(
        id="steady-dividends",
        name="Steady dividends",
        description="Established businesses with a long record of paying shareholders.",
        risk="Dividends can be cut, and these shares often lag when the market rises fast.",
        items=[
            PresetItem("SCHD", 25, "A fund of US companies chosen for their dividend record."),
            PresetItem("JNJ", 15, "Sells medicines and medical devices, which people need in any economy."),
            PresetItem("PG", 15, "Makes household basics that are bought again every month."),
            PresetItem("KO", 15, "Sells drinks worldwide and has raised its dividend for decades."),
            PresetItem("PEP", 10, "Earns from both snacks and drinks."),
            PresetItem("MCD", 10, "Collects rent and fees from franchised restaurants."),
            PresetItem("XOM", 10, "An oil and gas producer that has kept paying through downturns."),
        ],
    ),
    PresetTheme(
        id="cybersecurity",
        name="Cybersecurity",
        description="Software that protects networks, devices and logins.",
        risk="Prices assume fast growth, and one breach or outage can hit a company hard.",
        items=[
            PresetItem("PANW", 25, "Sells a broad range of network and cloud security."),
            PresetItem("CRWD", 25, "Detects attacks on laptops and servers."),
            PresetItem("FTNT", 20, "Makes firewalls for businesses of every size."),
            PresetItem("ZS", 20, "Secures the traffic between employees and their apps."),
            PresetItem("OKTA", 10, "Manages who can sign in to what."),
        ],
    ),
    PresetTheme(
        id="health-care",
        name="Health care",
        description="Medicines, medical devices and the insurers that pay for them.",
        risk="Drug trials fail, patents expire and governments can limit prices.",
        items=[
            PresetItem("LLY", 20, "Makes medicines for diabetes and obesity."),
            PresetItem("JNJ", 20, "Spans medicines and medical devices."),
            PresetItem("UNH", 15, "Runs health insurance, clinics and pharmacy services."),
            PresetItem("ABBV", 15, "Makes treatments for immune diseases and cancer."),
            PresetItem("MRK", 15, "Makes cancer medicines and vaccines."),
            PresetItem("ISRG", 15, "Builds the robots that assist surgeons."),
        ],
    ),
    PresetTheme(
        id="cloud-software",
        name="Cloud software",
        description="The data centers and subscriptions that businesses run on.",
        risk="These are all large technology companies, and they tend to fall together.",
        items=[
            PresetItem("MSFT", 25, "Runs the Azure cloud and sells office software by subscription."),
            PresetItem("AMZN", 20, "Rents out computing power through Amazon Web Services."),
            PresetItem("GOOGL", 15, "Runs Google Cloud and Workspace."),
            PresetItem("ORCL", 15, "Sells databases and cloud capacity to large companies."),
            PresetItem("CRM", 15, "Makes the software that sales and service teams work in."),
            PresetItem("NOW", 10, "Automates IT and office workflows."),
        ],
    ),
    PresetTheme(
        id="whole-world",
        name="The whole world",
        description="Four broad funds that cover thousands of companies, plus bonds.",
        risk="It falls when world markets fall, and exchange rates move the foreign part.",
        items=[
            PresetItem("VOO", 50, "Holds the large US companies in the S&P 500."),
            PresetItem("VXUS", 25, "Holds companies outside the US."),
            PresetItem("BND", 15, "Holds US bonds, which usually move less than shares."),
            PresetItem("VWO", 10, "Adds weight to emerging markets."),
        ],
    ),
    PresetTheme(
        id="chip-makers",
        name="Chip makers",
        description="The companies that design chips, make them and build the machines for it.",
        risk="Demand for chips comes in cycles, and much of the manufacturing is in one region.",
        items=[
            PresetItem("NVDA", 25, "Designs the processors that train and run AI."),
            PresetItem("AVGO", 20, "Designs networking chips and custom processors."),
            PresetItem("TSM", 20, "Manufactures the chips that most of the others design."),
            PresetItem("AMD", 15, "Designs processors for PCs and data centers."),
            PresetItem("ASML", 10, "Builds the machines that print the most advanced chips."),
            PresetItem("QCOM", 10, "Designs the processors and modems in phones."),
        ],
    ),
    PresetTheme(
        id="artificial-intelligence",
        name="AI leaders",
        description="The largest builders of artificial intelligence and its hardware.",
        risk="Expectations are high, and an index fund already holds a lot of these companies.",
        items=[
            PresetItem("NVDA", 25, "Supplies the processors that most AI runs on."),
            PresetItem("MSFT", 20, "Sells AI through its cloud and its office software."),
            PresetItem("GOOGL", 20, "Builds its own AI models and the chips for them."),
            PresetItem("META", 15, "Uses AI to rank feeds and advertising."),
            PresetItem("AMZN", 10, "Rents AI computing power to other companies."),
            PresetItem("AVGO", 10, "Makes the networking that links AI processors."),
        ],
    ),
    PresetTheme(
        id="robotics",
        name="Robotics",
        description="Machines that take on work in factories, fields and hospitals.",
        risk="Customers put off buying equipment when the economy slows.",
        items=[
            PresetItem("ISRG", 25, "Builds surgical robots."),
            PresetItem("ROK", 20, "Makes the controls that automate factories."),
            PresetItem("TER", 20, "Makes robot arms that work beside people."),
            PresetItem("DE", 20, "Builds self-steering farm machines."),
            PresetItem("NVDA", 15, "Makes the computers that let robots see and plan."),
        ],
    ),
    PresetTheme(
        id="banks-and-payments",
        name="Banks and payments",
        description="The lenders, insurers and card networks that money moves through.",
        risk="A recession brings unpaid loans and less spending.",
        items=[
            PresetItem("JPM", 25, "Spans consumer, business and investment banking."),
            PresetItem("V", 20, "Earns a fee on card payments without lending the money."),
            PresetItem("MA", 20, "Runs the other worldwide card network."),
            PresetItem("BRK.B", 20, "Owns insurers and invests their premiums."),
            PresetItem("BAC", 15, "Lends from a large base of consumer deposits."),
        ],
    ),
    PresetTheme(
        id="everyday-brands",
        name="Everyday brands",
        description="The shops and products that people spend on every week.",
        risk="Tastes change, and rising costs are hard to pass on to shoppers.",
        items=[
            PresetItem("COST", 20, "Runs warehouse stores with paying members."),
            PresetItem("WMT", 20, "Sells groceries and household goods at low prices."),
            PresetItem("PG", 20, "Makes detergents, razors and diapers."),
            PresetItem("MCD", 15, "Serves fast food around the world."),
            PresetItem("SBUX", 15, "Runs coffee shops built on daily habits."),
            PresetItem("NKE", 10, "Sells sports shoes and clothing."),
        ],
    ),
    PresetTheme(
        id="streaming",
        name="Streaming and media",
        description="Where people watch, listen and scroll.",
        risk="Shows are costly to make, and subscribers and advertisers can leave quickly.",
        items=[
            PresetItem("NFLX", 25, "Streams films and series by subscription."),
            PresetItem("GOOGL", 20, "Owns YouTube."),
            PresetItem("META", 20, "Owns Instagram and Facebook."),
            PresetItem("DIS", 20, "Owns film studios, sports channels and streaming services."),
            PresetItem("SPOT", 15, "Streams music and podcasts."),
        ],
    ),
]
